import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { isRuleTargetMissing } from '../../routing/userRules';
import { selectConfiguration, selectTarget } from '../../store/selectors';
import StatusChip from '../StatusChip';
import { ACTION_STYLES } from './routeActions';

/** Where a user rule sends traffic, or a warning if its target is gone. */
export default function OutcomeChip({ rule }) {
  const { t } = useTranslation();
  const targetName = useSelector(
    state => selectTarget(state, rule.targetId)?.name,
  );
  const isTargetMissing = useSelector(state =>
    isRuleTargetMissing(selectConfiguration(state), rule),
  );
  if (isTargetMissing) {
    const label = t(targetName ? 'rules.targetEmpty' : 'rules.targetDeleted', {
      name: targetName,
    });
    return (
      <StatusChip
        icon="alert-outline"
        label={label}
        style={styles.chip}
        tone="warning"
      />
    );
  }
  const label = targetName
    ? t('data.proxyThrough', { server: targetName })
    : t(`rules.actions.${rule.action}`);
  return (
    <StatusChip
      label={label}
      style={styles.chip}
      {...ACTION_STYLES[rule.action]}
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', marginTop: 4 },
});
