import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useDevice from '../../hooks/useDevice';
import { readBackup, restoreBackup } from '../../store/backup';
import { showMessage } from '../../store/messages';
import { toErrorData } from '../../utils/AppError';
import ConfirmDialog from '../ConfirmDialog';
import Row from '../Row';

export default function RestoreRow({ disabled, trackTask }) {
  const { t } = useTranslation();
  const { files } = useDevice();
  const dispatch = useDispatch();
  const [backup, setBackup] = useState(null);
  const [failure, setFailure] = useState(null);

  async function pickBackup() {
    setFailure(null);
    try {
      const file = await files.pickFile();
      if (file) {
        setBackup(await trackTask(readBackup(file)));
      }
    } catch (error) {
      setFailure(toErrorData(error));
    }
  }

  async function confirmRestore() {
    setBackup(null);
    try {
      await trackTask(dispatch(restoreBackup(backup)));
      dispatch(showMessage({ code: 'settings.restore.done' }));
    } catch (error) {
      setFailure(toErrorData(error));
    }
  }

  return (
    <>
      <Row
        disabled={disabled}
        icon="tray-arrow-down"
        onPress={pickBackup}
        subtitle={t('settings.restore.hint')}
        title={t('settings.restore.title')}
      />
      {backup && (
        <ConfirmDialog
          confirmLabel={t('settings.restore.confirm')}
          isDestructive
          message={t('settings.restore.summary', {
            servers: backup.servers.length,
            subscriptions: backup.subscriptions.length,
            groups: backup.groups.length,
            rules: backup.rules.length,
            configs: backup.ruleConfigs.length,
          })}
          onConfirm={confirmRestore}
          onDismiss={() => setBackup(null)}
          title={t('settings.restore.question')}
          visible
        />
      )}
      {failure && (
        <ConfirmDialog
          cancelLabel={t('common.close')}
          confirmLabel={t('settings.restore.chooseFile')}
          message={t(failure.code, failure.values)}
          onConfirm={pickBackup}
          onDismiss={() => setFailure(null)}
          title={t('settings.restore.failed')}
          visible
        />
      )}
    </>
  );
}
