import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionButton from '../components/ActionButton';
import ChoiceRow from '../components/ChoiceRow';
import EmptyState from '../components/EmptyState';
import NoMatches from '../components/NoMatches';
import NoticeCard from '../components/NoticeCard';
import Panel from '../components/Panel';
import Screen from '../components/Screen';
import SearchableList from '../components/SearchableList';
import SquareAvatar from '../components/SquareAvatar';
import useInstalledApps from '../hooks/useInstalledApps';
import useSetting from '../hooks/useSetting';
import { SPACING } from '../utils/theme';

export default function AppsScreen() {
  const { t } = useTranslation();
  const { apps, status, reloadApps } = useInstalledApps();
  const [excludedApps, setExcludedApps] = useSetting('excludedApps');
  // Rows keep their positions while the user ticks them.
  const [initiallyExcluded] = useState(() => new Set(excludedApps));

  function findApps(query) {
    const getRank = app => (initiallyExcluded.has(app.packageName) ? 0 : 1);
    return apps
      .filter(app =>
        `${app.label} ${app.packageName}`.toLowerCase().includes(query),
      )
      .sort((first, second) => getRank(first) - getRank(second));
  }

  function renderApp({ item: { label, packageName } }) {
    const isExcluded = excludedApps.includes(packageName);
    const otherApps = excludedApps.filter(name => name !== packageName);
    return (
      <Panel>
        <ChoiceRow
          isChecked={isExcluded}
          leading={
            <SquareAvatar label={Array.from(label)[0]} tone="secondary" />
          }
          onPress={() =>
            setExcludedApps(
              isExcluded ? otherApps : [...otherApps, packageName],
            )
          }
          role="checkbox"
          subtitle={packageName}
          subtitleLines={1}
          title={label}
        />
      </Panel>
    );
  }

  const emptyStates = {
    loading: null,
    loaded: <NoMatches />,
    failed: (
      <EmptyState
        icon="alert-circle-outline"
        message={t('errors.unexpected')}
        title={t('settings.apps.loadFailed')}>
        <ActionButton
          label={t('common.tryAgain')}
          mode="contained"
          onPress={reloadApps}
        />
      </EmptyState>
    ),
  };

  return (
    <Screen isLoading={status === 'loading'} title={t('settings.apps.title')}>
      <SearchableList
        findItems={findApps}
        keyExtractor={app => app.packageName}
        ListEmptyComponent={emptyStates[status]}
        ListHeaderComponent={
          <NoticeCard
            message={t('settings.apps.explanation')}
            style={styles.notice}
          />
        }
        renderItem={renderApp}
        searchLabel={t('settings.apps.search')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.medium },
});
