import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import ConfirmDialog from '../components/ConfirmDialog';
import NoSessions from '../components/data/NoSessions';
import { NO_FILTER } from '../components/data/sessionFilter';
import SessionFilters from '../components/data/SessionFilters';
import SessionList from '../components/data/SessionList';
import SessionSheet from '../components/data/SessionSheet';
import IconAction from '../components/IconAction';
import NoticeCard from '../components/NoticeCard';
import Screen from '../components/Screen';
import useAppLabels from '../hooks/useAppLabels';
import useNextFrameValue from '../hooks/useNextFrameValue';
import usePolling from '../hooks/usePolling';
import useRunThunk from '../hooks/useRunThunk';
import {
  clearSessions,
  drainSessions,
  selectSessions,
} from '../store/sessions';
import { SPACING, TAB_ICONS } from '../utils/theme';

const POLL_INTERVAL_MS = 1000;

export default function DataScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const runThunk = useRunThunk();
  const getAppLabel = useAppLabels();
  const hasSessions = useSelector(state => selectSessions(state).length > 0);
  const [filter, setFilter] = useState(NO_FILTER);
  const deferredFilter = useNextFrameValue(filter);
  const [isPaused, setIsPaused] = useState(false);
  const [pollStatus, setPollStatus] = useState('loading');
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const [openedSession, setOpenedSession] = useState(null);

  async function pollSessions() {
    try {
      await dispatch(drainSessions());
      setPollStatus('loaded');
    } catch {
      setPollStatus('failed');
    }
  }
  usePolling(pollSessions, POLL_INTERVAL_MS, useIsFocused());

  function updateFilter(changedFields) {
    setFilter(current => ({ ...current, ...changedFields }));
  }

  function clearLog() {
    setIsConfirmingClear(false);
    setIsPaused(false);
    setFilter(NO_FILTER);
    runThunk(clearSessions());
  }

  const actions = hasSessions && (
    <>
      <IconAction
        icon={isPaused ? 'play' : 'pause'}
        isSelected={isPaused}
        label={t(isPaused ? 'data.resume' : 'data.pause')}
        onPress={() => setIsPaused(!isPaused)}
      />
      <IconAction
        icon="delete-sweep-outline"
        label={t('data.clear.action')}
        onPress={() => setIsConfirmingClear(true)}
      />
    </>
  );

  return (
    <Screen
      actions={actions}
      isLoading={pollStatus === 'loading'}
      tabIcon={TAB_ICONS.Data}
      title={t('common.tabs.Data')}>
      {pollStatus === 'failed' && (
        <NoticeCard
          message={t('data.readFailed')}
          style={styles.notice}
          tone="error"
        />
      )}
      {pollStatus === 'loaded' && !hasSessions && <NoSessions />}
      {hasSessions && (
        <>
          <SessionFilters filter={filter} onChange={updateFilter} />
          <SessionList
            filter={deferredFilter}
            getAppLabel={getAppLabel}
            isPaused={isPaused}
            onOpenSession={setOpenedSession}
            onResume={() => setIsPaused(false)}
          />
        </>
      )}
      {openedSession && (
        <SessionSheet
          appLabel={getAppLabel(openedSession.appPackage)}
          onDismiss={() => setOpenedSession(null)}
          openedSession={openedSession}
        />
      )}
      <ConfirmDialog
        confirmLabel={t('data.clear.confirm')}
        isDestructive
        message={t('data.clear.message')}
        onConfirm={clearLog}
        onDismiss={() => setIsConfirmingClear(false)}
        title={t('data.clear.title')}
        visible={isConfirmingClear}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { margin: SPACING.medium },
});
