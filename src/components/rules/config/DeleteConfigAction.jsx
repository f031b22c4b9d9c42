import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useRunThunk from '../../../hooks/useRunThunk';
import { deleteRuleConfig } from '../../../store/ruleConfig';
import ConfirmDialog from '../../ConfirmDialog';
import IconAction from '../../IconAction';

export default function DeleteConfigAction() {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteConfig() {
    setIsConfirming(false);
    runThunk(deleteRuleConfig());
  }

  return (
    <>
      <IconAction
        icon="delete-outline"
        label={t('rules.config.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        confirmLabel={t('common.delete')}
        isDestructive
        message={t('rules.config.deleteMessage')}
        onConfirm={deleteConfig}
        onDismiss={() => setIsConfirming(false)}
        title={t('rules.config.deleteTitle')}
        visible={isConfirming}
      />
    </>
  );
}
