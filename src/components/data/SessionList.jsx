import { useScrollToTop } from '@react-navigation/native';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSessions } from '../../store/sessions';
import { SPACING } from '../../utils/theme';
import ActionButton from '../ActionButton';
import CardList from '../CardList';
import EmptyState from '../EmptyState';
import { filterSessions } from './sessionFilter';
import SessionRow from './SessionRow';
import useFrozenValue from './useFrozenValue';

const SCROLL_THRESHOLD = 8;

function countNewerSessions(liveSessions, shownSessions) {
  const newestShownId = shownSessions[0]?.id;
  const index = liveSessions.findIndex(({ id }) => id === newestShownId);
  return index < 0 ? liveSessions.length : index;
}

/**
 * The live log. Its rows hold still while it is paused, scrolled down or
 * touched, and a button counts the connections that arrived meanwhile.
 */
function SessionList({
  filter,
  isPaused,
  getAppLabel,
  onResume,
  onOpenSession,
}) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isTouched, setIsTouched] = useState(false);
  const sessions = useSelector(selectSessions);
  const heldSessions = useFrozenValue(
    sessions,
    isPaused || isScrolled || isTouched,
  );
  const shownSessions = useMemo(
    () => filterSessions(heldSessions, filter),
    [filter, heldSessions],
  );
  const newCount =
    isPaused || isScrolled
      ? countNewerSessions(filterSessions(sessions, filter), shownSessions)
      : 0;

  const scrollToTop = useCallback(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    setIsScrolled(false);
  }, []);

  useEffect(scrollToTop, [filter, scrollToTop]);
  useScrollToTop(listRef);

  function showNewSessions() {
    scrollToTop();
    onResume();
  }

  const renderSession = useCallback(
    ({ item }) => (
      <SessionRow
        appLabel={getAppLabel(item.appPackage)}
        onPress={onOpenSession}
        session={item}
      />
    ),
    [getAppLabel, onOpenSession],
  );

  return (
    <View style={styles.container}>
      <CardList
        ref={listRef}
        data={shownSessions}
        keyExtractor={session => session.id}
        ListEmptyComponent={
          <EmptyState
            icon="filter-off-outline"
            message={t('data.noMatches.message')}
            title={t('data.noMatches.title')}
          />
        }
        onScroll={event =>
          setIsScrolled(event.nativeEvent.contentOffset.y > SCROLL_THRESHOLD)
        }
        onTouchCancel={() => setIsTouched(false)}
        onTouchEnd={() => setIsTouched(false)}
        onTouchStart={() => setIsTouched(true)}
        renderItem={renderSession}
      />
      {newCount > 0 && (
        <View style={styles.overlay}>
          <ActionButton
            icon="arrow-up"
            label={t('data.newSessions', { count: newCount })}
            mode="contained"
            onPress={showNewSessions}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  overlay: {
    position: 'absolute',
    top: SPACING.medium,
    alignSelf: 'center',
    maxWidth: '100%',
  },
});

export default memo(SessionList);
