import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import useScrollReset from '../../hooks/useScrollReset';
import useSetting from '../../hooks/useSetting';
import { selectSelectedTarget, selectServers } from '../../store/selectors';
import { flattenSections, getItemKind } from '../../store/serverList';
import { SPACING } from '../../utils/theme';
import CardList from '../CardList';
import NoMatches from '../NoMatches';
import NoticeCard from '../NoticeCard';
import SectionTitle from '../SectionTitle';
import { getSectionName } from '../targetLabels';
import GroupCard from './GroupCard';
import GroupMembersSheet from './GroupMembersSheet';
import ItemActions from './ItemActions';
import SectionHeader from './SectionHeader';
import ServerCard from './ServerCard';
import SubscriptionCard from './SubscriptionCard';

const selectIsSelectionMissing = state =>
  selectServers(state).length > 0 && !selectSelectedTarget(state);

/**
 * @param {Object} props
 * @param {import('../../store/serverList').Section[]} props.sections - already filtered
 * @param {string} props.query - a search shows its matches under plain titles, never collapsed
 */
function ServerList({ sections, query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const listRef = useScrollReset(query);
  const isSelectionMissing = useSelector(selectIsSelectionMissing);
  const [collapsedIds, setCollapsedIds] = useSetting('collapsedSectionIds');
  const [actionsItem, setActionsItem] = useState(null);
  const [openGroup, setOpenGroup] = useState(null);
  const items = useMemo(
    () => flattenSections(sections, query ? [] : collapsedIds),
    [collapsedIds, query, sections],
  );

  function renderSectionHeader(section) {
    if (query) {
      return <SectionTitle title={getSectionName(t, section)} />;
    }
    const isExpanded = !collapsedIds.includes(section.id);
    const toggledIds = isExpanded
      ? [...collapsedIds, section.id]
      : collapsedIds.filter(id => id !== section.id);
    const headerProps = {
      section,
      isExpanded,
      onToggle: () => setCollapsedIds(toggledIds),
    };
    return section.subscription ? (
      <SubscriptionCard onOpenActions={setActionsItem} {...headerProps} />
    ) : (
      <SectionHeader {...headerProps} />
    );
  }

  function renderItem({ item }) {
    switch (getItemKind(item)) {
      case 'server':
        return <ServerCard onOpenActions={setActionsItem} server={item} />;
      case 'group':
        return (
          <GroupCard
            group={item}
            onOpenActions={setActionsItem}
            onOpenMembers={setOpenGroup}
          />
        );
      default:
        return renderSectionHeader(item);
    }
  }

  return (
    <>
      <CardList
        hasFab
        ref={listRef}
        data={items}
        getItemType={getItemKind}
        keyExtractor={item => item.id}
        ListEmptyComponent={NoMatches}
        ListFooterComponent={
          items.length > sections.length && (
            <Text
              style={[styles.hint, { color: colors.onSurfaceVariant }]}
              variant="bodySmall">
              {t('servers.longPressHint')}
            </Text>
          )
        }
        ListHeaderComponent={
          isSelectionMissing && (
            <NoticeCard
              message={t('servers.noSelection.message')}
              style={styles.notice}
              title={t('servers.noSelection.title')}
              tone="warning"
            />
          )
        }
        renderItem={renderItem}
      />
      {actionsItem && (
        <ItemActions
          item={actionsItem}
          onDismiss={() => setActionsItem(null)}
        />
      )}
      {openGroup && (
        <GroupMembersSheet
          groupId={openGroup.id}
          onDismiss={() => setOpenGroup(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.medium },
  hint: { padding: SPACING.large, textAlign: 'center' },
});

export default memo(ServerList);
