import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ListSheet from '../../ListSheet';
import NavigationRow from '../../NavigationRow';
import Panel from '../../Panel';
import { describeProblem } from './describeProblem';
import { ICONS_BY_SEVERITY } from './editorMetrics';

/** Lists `errors`, then `warnings`. Each row leads to its line. */
export default function ProblemSheet({
  errors,
  warnings,
  onSelectLine,
  onDismiss,
}) {
  const { t } = useTranslation();
  const problems = useMemo(() => errors.concat(warnings), [errors, warnings]);

  function renderProblem(problem, index) {
    const severity = index < errors.length ? 'error' : 'warning';
    return (
      <Panel>
        <NavigationRow
          icon={ICONS_BY_SEVERITY[severity]}
          onPress={() => onSelectLine(problem.line)}
          subtitle={describeProblem(t, problem)}
          title={t(`rules.text.${severity}OnLine`, { line: problem.line })}
          tone={severity}
        />
      </Panel>
    );
  }

  return (
    <ListSheet
      description={t(
        errors.length > 0 ? 'rules.text.errorsHint' : 'rules.text.warningsHint',
      )}
      items={problems}
      onDismiss={onDismiss}
      renderItem={renderProblem}
      title={t('rules.text.problems')}
    />
  );
}
