import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

/**
 * Asks before an editor with changes is left, by any means.
 * @param {Object} props
 * @param {{current: boolean}} [props.isSavedRef] - set it before leaving after a save
 */
export default function DiscardChangesDialog({ hasChanges, isSavedRef }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef?.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      cancelLabel={t('common.discard.cancel')}
      confirmLabel={t('common.discard.confirm')}
      isDestructive
      message={t('common.discard.message')}
      onConfirm={discardChanges}
      onDismiss={() => setBlockedAction(null)}
      title={t('common.discard.title')}
      visible={blockedAction !== null}
    />
  );
}
