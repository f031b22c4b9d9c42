import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

/** Asks before an editor with changes is left, by any means. */
export default function DiscardChangesDialog({ hasChanges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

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
