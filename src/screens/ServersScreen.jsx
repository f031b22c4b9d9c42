import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AddServerButtons from '../components/AddServerButtons';
import EmptyScreen from '../components/EmptyScreen';
import IconAction from '../components/IconAction';
import MainFab from '../components/MainFab';
import Screen from '../components/Screen';
import AddSheet from '../components/servers/AddSheet';
import ServerList from '../components/servers/ServerList';
import ServerToolbar from '../components/servers/ServerToolbar';
import TestAllButton from '../components/servers/TestAllButton';
import useSortedSections from '../components/servers/useSortedSections';
import useNextFrameValue from '../hooks/useNextFrameValue';
import useRunThunk from '../hooks/useRunThunk';
import {
  cancelLatencyTest,
  selectIsTesting,
  selectTestProgress,
  testTargets,
} from '../store/latencyTests';
import { selectServers } from '../store/selectors';
import { selectIsAnyRefreshing } from '../store/serverActivity';
import { filterSections, getServerIds } from '../store/serverList';
import { TAB_ICONS } from '../utils/theme';

export default function ServersScreen() {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const sections = useSortedSections();
  const hasServers = useSelector(state => selectServers(state).length > 0);
  const isRefreshing = useSelector(selectIsAnyRefreshing);
  const isTesting = useSelector(selectIsTesting);
  const testProgress = useSelector(selectTestProgress);
  const [isAdding, setIsAdding] = useState(false);
  const [searchText, setSearchText] = useState('');
  const query = useNextFrameValue(searchText.trim());
  const matchingSections = useMemo(
    () => filterSections(sections, query),
    [query, sections],
  );

  function toggleTest() {
    runThunk(
      isTesting ? cancelLatencyTest() : testTargets(getServerIds(sections)),
    );
  }

  return (
    <Screen
      actions={
        <>
          {hasServers && (
            <TestAllButton isTesting={isTesting} onPress={toggleTest} />
          )}
          <IconAction
            icon="plus"
            label={t('common.add')}
            onPress={() => setIsAdding(true)}
          />
        </>
      }
      isLoading={isTesting || isRefreshing}
      progress={testProgress}
      tabIcon={TAB_ICONS.Servers}
      title={t('common.tabs.Servers')}>
      {sections.length === 0 ? (
        <EmptyScreen
          icon="server-plus"
          message={t('servers.empty.message')}
          title={t('servers.empty.title')}>
          <AddServerButtons />
        </EmptyScreen>
      ) : (
        <>
          <ServerToolbar
            onChangeSearchText={setSearchText}
            searchText={searchText}
          />
          <ServerList query={query} sections={matchingSections} />
          <MainFab
            label={t('servers.add.servers')}
            onPress={() => setIsAdding(true)}
          />
        </>
      )}
      <AddSheet
        canAddGroup={hasServers}
        onDismiss={() => setIsAdding(false)}
        visible={isAdding}
      />
    </Screen>
  );
}
