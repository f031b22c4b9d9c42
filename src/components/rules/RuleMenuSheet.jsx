import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useRunThunk from '../../hooks/useRunThunk';
import { deleteRule, moveRule } from '../../store/rules';
import { selectRules } from '../../store/selectors';
import OptionSheet from '../OptionSheet';

export default function RuleMenuSheet({ rule, title, onEdit, onDismiss }) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const rules = useSelector(selectRules);
  const index = rules.findIndex(({ id }) => id === rule.id);

  const commands = {
    edit: () => onEdit(rule),
    moveToTop: () => runThunk(moveRule(index, 0)),
    moveUp: () => runThunk(moveRule(index, index - 1)),
    moveDown: () => runThunk(moveRule(index, index + 1)),
    delete: () => runThunk(deleteRule(rule)),
  };
  const options = [
    { value: 'edit', label: t('common.edit'), icon: 'pencil-outline' },
    index > 1 && {
      value: 'moveToTop',
      label: t('rules.menu.moveToTop'),
      icon: 'arrow-collapse-up',
    },
    index > 0 && {
      value: 'moveUp',
      label: t('rules.menu.moveUp'),
      icon: 'arrow-up',
    },
    index < rules.length - 1 && {
      value: 'moveDown',
      label: t('rules.menu.moveDown'),
      icon: 'arrow-down',
    },
    {
      value: 'delete',
      label: t('common.delete'),
      icon: 'delete-outline',
      tone: 'error',
    },
  ].filter(Boolean);

  return (
    <OptionSheet
      onDismiss={onDismiss}
      onSelect={name => commands[name]()}
      options={options}
      title={title}
      visible
    />
  );
}
