import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  selectGroupState,
  selectMemberIdInUse,
  selectTarget,
} from '../../store/selectors';
import { SPACING } from '../../utils/theme';
import IconAction from '../IconAction';
import StatusChip from '../StatusChip';
import TargetCard from './TargetCard';

function GroupCard({ group, onOpenActions, onOpenMembers }) {
  const { t } = useTranslation();
  const member = useSelector(state =>
    selectTarget(state, selectMemberIdInUse(state, group)),
  );
  const haveAllFailed = useSelector(
    state => selectGroupState(state, group.id)?.allFailed,
  );
  const type = t(`common.groupTypes.${group.type}`);

  return (
    <TargetCard
      button={
        member && (
          <IconAction
            icon="format-list-bulleted"
            label={t('servers.group.showMembers', { name: group.name })}
            onPress={() => onOpenMembers(group)}
            style={styles.button}
          />
        )
      }
      onOpenActions={onOpenActions}
      subtitle={
        member ? t('servers.group.using', { type, name: member.name }) : type
      }
      subtitleLines={2}
      target={group}>
      {(!member || haveAllFailed) && (
        <StatusChip
          icon="alert-outline"
          label={t(
            member ? 'servers.group.allFailed' : 'servers.group.noMembers',
          )}
          style={styles.warning}
          tone="error"
        />
      )}
    </TargetCard>
  );
}

const styles = StyleSheet.create({
  button: { marginEnd: SPACING.small },
  warning: { alignSelf: 'flex-start', marginTop: 4 },
});

export default memo(GroupCard);
