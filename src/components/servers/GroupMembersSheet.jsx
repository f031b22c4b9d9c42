import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import useRunThunk from '../../hooks/useRunThunk';
import { chooseGroupMember } from '../../store/groups';
import { selectGroupsById, selectMemberIdInUse } from '../../store/selectors';
import ListSheet from '../ListSheet';
import Panel from '../Panel';
import Row from '../Row';
import { describeTarget, getTargetTitle } from '../targetLabels';
import LatencyLabel from './LatencyLabel';
import SelectableAvatar from './SelectableAvatar';
import useTargets from './useTargets';

/** A group's members and their latency. In a Select group, a tap chooses one. */
export default function GroupMembersSheet({ groupId, onDismiss }) {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const group = useSelector(state => selectGroupsById(state).get(groupId));
  const memberIdInUse = useSelector(state => selectMemberIdInUse(state, group));
  const members = useTargets(group.memberIds);

  function renderMember(member) {
    const isInUse = member.id === memberIdInUse;
    const choiceProps = group.type === 'select' && {
      role: 'radio',
      'aria-checked': isInUse,
      onPress() {
        onDismiss();
        runThunk(chooseGroupMember(groupId, member.id));
      },
    };
    return (
      <Panel isHighlighted={isInUse}>
        <Row
          leading={<SelectableAvatar isSelected={isInUse} target={member} />}
          subtitle={
            isInUse ? t('servers.group.inUse') : describeTarget(t, member)
          }
          title={getTargetTitle(member)}
          titleLines={2}
          trailing={<LatencyLabel serverId={member.id} />}
          {...choiceProps}
        />
      </Panel>
    );
  }

  return (
    <ListSheet
      description={t(`servers.group.hints.${group.type}`)}
      items={members}
      onDismiss={onDismiss}
      renderItem={renderMember}
      title={group.name}
    />
  );
}
