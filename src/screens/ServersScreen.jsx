import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import AddServerButtons from '../components/AddServerButtons';
import EmptyScreen from '../components/EmptyScreen';
import IconAction from '../components/IconAction';
import MainFab from '../components/MainFab';
import Screen from '../components/Screen';
import AddSheet from '../components/servers/AddSheet';
import ServerBrowser from '../components/servers/ServerBrowser';
import TestAllButton from '../components/servers/TestAllButton';
import useRunThunk from '../hooks/useRunThunk';
import {
  cancelLatencyTest,
  selectIsTesting,
  selectTestProgress,
  testAllServers,
} from '../store/latencyTests';
import { selectServers } from '../store/selectors';
import { selectIsAnyRefreshing } from '../store/serverActivity';
import { selectHasSections } from '../store/serverList';
import { TAB_ICONS } from '../utils/theme';

export default function ServersScreen() {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const hasSections = useSelector(selectHasSections);
  const hasServers = useSelector(state => selectServers(state).length > 0);
  const isRefreshing = useSelector(selectIsAnyRefreshing);
  const isTesting = useSelector(selectIsTesting);
  const testProgress = useSelector(selectTestProgress);
  const [isAdding, setIsAdding] = useState(false);

  function toggleTest() {
    runThunk(isTesting ? cancelLatencyTest() : testAllServers());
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
      {hasSections ? (
        <>
          <ServerBrowser />
          <MainFab
            label={t('servers.add.servers')}
            onPress={() => setIsAdding(true)}
          />
        </>
      ) : (
        <EmptyScreen
          icon="server-plus"
          message={t('servers.empty.message')}
          title={t('servers.empty.title')}>
          <AddServerButtons />
        </EmptyScreen>
      )}
      <AddSheet
        canAddGroup={hasServers}
        onDismiss={() => setIsAdding(false)}
        visible={isAdding}
      />
    </Screen>
  );
}
