import { useTranslation } from 'react-i18next';
import useRunThunk from '../../hooks/useRunThunk';
import { applyRemoval } from '../../store/targetRemoval';
import ConfirmDialog from '../ConfirmDialog';

/**
 * Asks before a server, group or subscription is deleted, and says what uses it.
 * @param {Object} props
 * @param {import('../../store/targetRemoval').Removal} props.removal
 * @param {import('../../store/targetRemoval').RemovalImpact} props.impact
 */
export default function DeleteDialog({ record, removal, impact, onDismiss }) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const { serverCount, isSelected, groupNames, ruleCount } = impact;
  const paragraphs = [
    isSelected && t('servers.delete.selected'),
    groupNames.length > 0 &&
      t('servers.delete.usedByGroups', {
        count: groupNames.length,
        names: groupNames.join(', '),
      }),
    ruleCount > 0 && t('servers.delete.usedByRules', { count: ruleCount }),
    record.subscriptionId
      ? t('servers.delete.returns')
      : t(`servers.delete.${removal.collection}`, { count: serverCount }),
  ];

  function deleteRecord() {
    onDismiss();
    runThunk(applyRemoval(removal));
  }

  return (
    <ConfirmDialog
      confirmLabel={t('common.delete')}
      isDestructive
      message={paragraphs.filter(Boolean).join('\n\n')}
      onConfirm={deleteRecord}
      onDismiss={onDismiss}
      title={t('servers.delete.title', { name: record.name })}
      visible
    />
  );
}
