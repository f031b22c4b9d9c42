import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../utils/theme';
import NavigationRow from '../../NavigationRow';
import Panel from '../../Panel';
import Row from '../../Row';
import { describeProblem } from './describeProblem';
import { ICONS_BY_SEVERITY } from './editorMetrics';

/**
 * The result of the last check. It keeps one height, so that the text below
 * does not move while the user types.
 * @param {{check: import('./useRuleTextCheck').RuleTextCheck}} props
 */
export default function CheckSummary({ check, onOpenProblems }) {
  const { t } = useTranslation();
  const { errors, warnings, ruleCount, limitError } = check;
  const firstProblem = errors[0] ?? warnings[0];

  function renderRow() {
    if (limitError) {
      return (
        <Row
          icon={ICONS_BY_SEVERITY.error}
          subtitle={t(limitError.code, limitError.values)}
          title={t('rules.text.tooLong')}
          tone="error"
        />
      );
    }
    if (ruleCount === null) {
      return (
        <Row
          icon="timer-sand"
          subtitle={t('rules.text.checkingHint')}
          subtitleLines={1}
          title={t('rules.text.checking')}
          tone="neutral"
        />
      );
    }
    if (!firstProblem && ruleCount === 0) {
      return (
        <Row
          icon="pencil-outline"
          subtitle={t('rules.text.emptyHint')}
          subtitleLines={1}
          title={t('rules.text.empty')}
          tone="neutral"
        />
      );
    }
    if (!firstProblem) {
      return (
        <Row
          icon="check"
          subtitle={t('rules.text.noProblems')}
          title={t('rules.ruleCount', { count: ruleCount })}
          tone="success"
        />
      );
    }
    const severity = errors.length > 0 ? 'error' : 'warning';
    const counts = [
      errors.length > 0
        ? t('rules.text.errorCount', { count: errors.length })
        : t('rules.ruleCount', { count: ruleCount }),
      warnings.length > 0 &&
        t('rules.text.warningCount', { count: warnings.length }),
    ];
    return (
      <NavigationRow
        icon={ICONS_BY_SEVERITY[severity]}
        onPress={onOpenProblems}
        subtitle={t('rules.text.lineProblem', {
          line: firstProblem.line,
          problem: describeProblem(t, firstProblem),
        })}
        subtitleLines={1}
        title={counts.filter(Boolean).join(' · ')}
        tone={severity}
      />
    );
  }

  return <Panel style={styles.panel}>{renderRow()}</Panel>;
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: SPACING.medium, marginBottom: SPACING.medium },
});
