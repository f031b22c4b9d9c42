import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ChoiceChips from '../components/ChoiceChips';
import EditorScreen from '../components/EditorScreen';
import IconAction from '../components/IconAction';
import OptionRow from '../components/OptionRow';
import Panel from '../components/Panel';
import RuleValueField from '../components/rules/RuleValueField';
import TargetRow from '../components/rules/TargetRow';
import ScrollContent from '../components/ScrollContent';
import SectionTitle from '../components/SectionTitle';
import { parseRuleValue } from '../formats/rules';
import useRunThunk from '../hooks/useRunThunk';
import { addRule, deleteRule, hasSameMatch, updateRule } from '../store/rules';
import { selectRules } from '../store/selectors';

const ICONS_BY_MATCH_TYPE = {
  domainSuffix: 'web',
  domain: 'target',
  keyword: 'text-search',
  ipCidr: 'ip-network-outline',
  geoip: 'earth',
  app: 'cellphone',
  ruleSet: 'apps',
};
const TYPED_MATCH_TYPES = [
  'domainSuffix',
  'domain',
  'keyword',
  'ipCidr',
  'app',
];
const ACTIONS = ['proxy', 'direct', 'reject'];
const NEW_RULE = {
  matchType: 'domainSuffix',
  value: '',
  action: 'proxy',
  targetId: null,
};

/** A react-hook-form resolver that normalizes `value`. */
function resolveRuleForm(formValues, { rules }) {
  const { value, reason } = parseRuleValue(
    formValues.matchType,
    formValues.value,
  );
  const draft = { ...formValues, value };
  // A new rule replaces its duplicate instead, which Undo can reverse.
  const isDuplicate =
    draft.id &&
    rules.some(rule => rule.id !== draft.id && hasSameMatch(rule, draft));
  if (reason || isDuplicate) {
    const message = `rules.editor.errors.${reason ?? 'duplicate'}`;
    return { values: {}, errors: { value: { type: 'validate', message } } };
  }
  return { values: draft, errors: {} };
}

export default function RuleEditorScreen({ navigation, route }) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const rules = useSelector(selectRules);
  const rule = rules.find(({ id }) => id === route.params?.ruleId);
  const form = useForm({
    context: { rules },
    defaultValues: rule ?? NEW_RULE,
    resolver: resolveRuleForm,
  });
  const { control, setValue, clearErrors } = form;
  const { field: matchTypeField } = useController({
    control,
    name: 'matchType',
  });
  const { field: actionField } = useController({ control, name: 'action' });
  const { field: targetField } = useController({ control, name: 'targetId' });

  function changeMatchType(matchType) {
    const keepsValue =
      matchType === matchTypeField.value ||
      [matchType, matchTypeField.value].every(type =>
        TYPED_MATCH_TYPES.includes(type),
      );
    if (!keepsValue) {
      setValue('value', '');
    }
    clearErrors();
    matchTypeField.onChange(matchType);
  }

  async function runAndLeave(thunk) {
    if (await runThunk(thunk)) {
      navigation.goBack();
    }
  }

  function saveRule(draft) {
    return runAndLeave(
      rule
        ? updateRule(rule.id, draft)
        : addRule(draft, { message: { code: 'rules.editor.added' } }),
    );
  }

  function removeRule() {
    // Edits of a deleted rule need no confirmation to discard.
    form.reset();
    runAndLeave(deleteRule(rule));
  }

  const matchTypeOptions = Object.entries(ICONS_BY_MATCH_TYPE).map(
    ([value, icon]) => ({
      value,
      icon,
      label: t(`rules.matchTypes.${value}`),
    }),
  );

  return (
    <EditorScreen
      actions={
        rule && (
          <IconAction
            icon="delete-outline"
            label={t('common.delete')}
            onPress={removeRule}
          />
        )
      }
      form={form}
      onSave={saveRule}
      title={t(
        route.params?.ruleId
          ? 'rules.editor.editTitle'
          : 'rules.editor.newTitle',
      )}>
      <ScrollContent>
        <SectionTitle title={t('rules.editor.match')} />
        <Panel>
          <OptionRow
            icon={ICONS_BY_MATCH_TYPE[matchTypeField.value]}
            onChange={changeMatchType}
            options={matchTypeOptions}
            title={t('rules.editor.matchType')}
            value={matchTypeField.value}
          />
        </Panel>
        <RuleValueField control={control} matchType={matchTypeField.value} />
        <SectionTitle title={t('rules.editor.action')} />
        <ChoiceChips
          label={t('rules.editor.action')}
          onChange={actionField.onChange}
          options={ACTIONS.map(value => ({
            value,
            label: t(`rules.actions.${value}`),
          }))}
          value={actionField.value}
        />
        {actionField.value === 'proxy' && (
          <TargetRow
            onChange={targetField.onChange}
            value={targetField.value}
          />
        )}
      </ScrollContent>
    </EditorScreen>
  );
}
