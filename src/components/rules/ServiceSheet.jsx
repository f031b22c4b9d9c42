import { useTranslation } from 'react-i18next';
import { SERVICES } from '../../formats/bundledLists';
import useRunThunk from '../../hooks/useRunThunk';
import { addRule, deleteRule, updateRule } from '../../store/rules';
import Row from '../Row';
import Sheet from '../Sheet';
import ModeNotice from './ModeNotice';
import OutcomeRows from './OutcomeRows';

function toMatch({ id }) {
  return { matchType: 'ruleSet', value: id };
}

/** Creates, changes or deletes `rule`, the user rule for `service`. */
export default function ServiceSheet({ service, rule, onDismiss }) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();

  function runAndDismiss(thunk) {
    onDismiss();
    runThunk(thunk);
  }

  function saveOutcome(outcome) {
    // A new rule for a whole category would hide the rules of its services.
    const replacedMatches = SERVICES.filter(
      ({ category }) => category === service.id,
    ).map(toMatch);
    const message = {
      code: `rules.always.saved.${outcome.action}`,
      values: { name: service.name },
    };
    runAndDismiss(
      rule
        ? updateRule(rule.id, outcome)
        : addRule(
            { ...toMatch(service), ...outcome },
            { replacedMatches, message },
          ),
    );
  }

  return (
    <Sheet onDismiss={onDismiss} title={service.name} visible>
      <ModeNotice />
      <OutcomeRows
        onSelect={saveOutcome}
        targetId={rule?.action === 'proxy' ? rule.targetId : undefined}>
        {rule && (
          <Row
            icon="restore"
            onPress={() => runAndDismiss(deleteRule(rule))}
            title={t('rules.services.reset')}
            tone="neutral"
          />
        )}
      </OutcomeRows>
    </Sheet>
  );
}
