import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import {
  filterSections,
  flattenSections,
  getItemKind,
  omitGroup,
  selectSections,
} from '../../store/serverList';
import { SPACING } from '../../utils/theme';
import ActionButton from '../ActionButton';
import ChoiceRow from '../ChoiceRow';
import Panel from '../Panel';
import SearchableList from '../SearchableList';
import Sheet from '../Sheet';
import TargetAvatar from '../TargetAvatar';
import {
  describeTarget,
  getSectionName,
  getTargetTitle,
} from '../targetLabels';

/**
 * Checks a group's members. A section's checkbox covers all its rows that match
 * the search. New members are appended in the order that they are checked.
 */
export default function MemberPickerSheet({
  groupId,
  memberIds,
  onChange,
  onDismiss,
}) {
  const { t } = useTranslation();
  const sections = useSelector(selectSections);
  const checkedIds = useMemo(() => new Set(memberIds), [memberIds]);

  function findItems(query) {
    return flattenSections(filterSections(omitGroup(sections, groupId), query));
  }

  function getCheckboxProps(targets) {
    const isChecked = targets.every(({ id }) => checkedIds.has(id));
    function toggleTargets() {
      const ids = new Set(memberIds);
      targets.forEach(({ id }) => (isChecked ? ids.delete(id) : ids.add(id)));
      onChange([...ids]);
    }
    return {
      isChecked,
      onPress: toggleTargets,
      role: 'checkbox',
      titleLines: 2,
    };
  }

  function renderItem({ item, extraData: query }) {
    if (item.targets) {
      return (
        <ChoiceRow
          subtitle={t(
            query
              ? 'servers.groupEditor.allMatches'
              : 'servers.groupEditor.all',
            { count: item.targets.length },
          )}
          title={getSectionName(t, item)}
          {...getCheckboxProps(item.targets)}
        />
      );
    }
    return (
      <Panel>
        <ChoiceRow
          leading={<TargetAvatar target={item} />}
          subtitle={describeTarget(t, item)}
          title={getTargetTitle(item)}
          {...getCheckboxProps([item])}
        />
      </Panel>
    );
  }

  return (
    <Sheet
      isFullHeight
      onDismiss={onDismiss}
      title={t('servers.groupEditor.chooseMembers')}
      visible>
      <SearchableList
        findItems={findItems}
        getItemType={getItemKind}
        keyExtractor={item => item.id}
        renderItem={renderItem}
      />
      <ActionButton
        label={t('servers.groupEditor.done', { count: memberIds.length })}
        mode="contained"
        onPress={onDismiss}
        style={styles.done}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  done: { margin: SPACING.medium },
});
