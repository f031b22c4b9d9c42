import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useRunThunk from '../../hooks/useRunThunk';
import { shareBackup } from '../../store/backup';
import ConfirmDialog from '../ConfirmDialog';
import Row from '../Row';

export default function BackupRow({ disabled, trackTask }) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmBackup() {
    setIsConfirming(false);
    trackTask(runThunk(shareBackup()));
  }

  return (
    <>
      <Row
        disabled={disabled}
        icon="tray-arrow-up"
        onPress={() => setIsConfirming(true)}
        subtitle={t('settings.backup.hint')}
        title={t('settings.backup.title')}
      />
      <ConfirmDialog
        confirmLabel={t('settings.backup.confirm')}
        message={t('settings.backup.warning')}
        onConfirm={confirmBackup}
        onDismiss={() => setIsConfirming(false)}
        title={t('settings.backup.warningTitle')}
        visible={isConfirming}
      />
    </>
  );
}
