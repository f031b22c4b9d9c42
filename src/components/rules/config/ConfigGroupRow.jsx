import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useRunThunk from '../../../hooks/useRunThunk';
import { chooseGroupMember } from '../../../store/ruleConfig';
import { selectGroupState, selectTarget } from '../../../store/selectors';
import Panel from '../../Panel';
import Row from '../../Row';
import { GROUP_ICONS } from '../../TargetAvatar';
import PickerRow from '../PickerRow';
import { ACTION_STYLES } from '../routeActions';

function toMemberOption(label) {
  const icon = ACTION_STYLES[label.toLowerCase()]?.icon ?? 'server-outline';
  return { value: label, label, icon };
}

/** @param {{group: import('../../../types/routing').ResolvedConfigGroup}} props */
export default function ConfigGroupRow({ group }) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const serverName = useSelector(
    state =>
      selectTarget(state, selectGroupState(state, group.id)?.serverId)?.name,
  );
  const memberCount = group.memberLabels.length;
  const isSelectable = group.type === 'select' && memberCount > 0;

  function describeChoice() {
    if (memberCount === 0) {
      return t('rules.config.emptyGroup');
    }
    return isSelectable
      ? (group.selectedLabel ?? t('common.selectedTarget'))
      : (serverName ?? t('rules.config.memberCount', { count: memberCount }));
  }

  const rowProps = {
    icon: GROUP_ICONS[group.type],
    tone: 'tertiary',
    title: group.name,
    subtitle: `${t(`common.groupTypes.${group.type}`)} · ${describeChoice()}`,
  };
  return (
    <Panel>
      {isSelectable ? (
        <PickerRow
          createOptions={() => group.memberLabels.map(toMemberOption)}
          onChange={label => runThunk(chooseGroupMember(group.name, label))}
          value={group.selectedLabel}
          {...rowProps}
        />
      ) : (
        <Row {...rowProps} />
      )}
    </Panel>
  );
}
