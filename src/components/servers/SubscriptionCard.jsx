import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import useFormatters from '../../hooks/useFormatters';
import usePolling from '../../hooks/usePolling';
import useRunThunk from '../../hooks/useRunThunk';
import {
  selectIsRefreshDeferred,
  selectIsRefreshing,
  selectSkippedEntries,
} from '../../store/serverActivity';
import { refreshSubscription } from '../../store/subscriptionRefresh';
import IconAction from '../IconAction';
import SkippedButton from '../import/SkippedButton';
import Panel from '../Panel';
import Row from '../Row';
import RefreshFailure from './RefreshFailure';
import SubscriptionUsage from './SubscriptionUsage';

const MINUTE_MS = 60_000;

/** The collapsible header of a subscription's section. */
export default function SubscriptionCard({
  section,
  isExpanded,
  onToggle,
  onOpenActions,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRelativeTime } = useFormatters();
  const runThunk = useRunThunk();
  const { id, subscription } = section;
  const isRefreshing = useSelector(state => selectIsRefreshing(state, id));
  const isDeferred = useSelector(state => selectIsRefreshDeferred(state, id));
  const skipped = useSelector(state => selectSkippedEntries(state, id));
  const [now, setNow] = useState(Date.now);
  usePolling(() => setNow(Date.now()), MINUTE_MS);

  function describeRefresh() {
    const { lastRefreshAt } = subscription;
    if (isRefreshing) {
      return t('servers.subscription.refreshing');
    }
    if (isDeferred) {
      return t('servers.subscription.waiting');
    }
    if (lastRefreshAt === null) {
      return t('servers.subscription.neverRefreshed');
    }
    return now - lastRefreshAt < MINUTE_MS
      ? t('servers.subscription.justRefreshed')
      : t('servers.subscription.refreshed', {
          time: formatRelativeTime(lastRefreshAt),
        });
  }

  const cardColors = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
  };
  return (
    <Panel
      aria-label={subscription.name}
      role="group"
      style={[styles.card, cardColors]}>
      <Row
        aria-expanded={isExpanded}
        icon="cloud-outline"
        onLongPress={() => onOpenActions(section)}
        onPress={onToggle}
        subtitle={t('servers.serverCount', { count: section.targets.length })}
        title={subscription.name}
        titleLines={2}
        trailing={
          <Icon
            color={colors.onSurfaceVariant}
            size={24}
            source={isExpanded ? 'chevron-up' : 'chevron-down'}
          />
        }
      />
      <SubscriptionUsage now={now} subscription={subscription} />
      {subscription.lastError && <RefreshFailure subscription={subscription} />}
      <View style={styles.footer}>
        <View style={styles.status}>
          <Text
            accessibilityLiveRegion="polite"
            style={{ color: colors.onSurfaceVariant }}
            variant="bodySmall">
            {describeRefresh()}
          </Text>
          {skipped && <SkippedButton skipped={skipped} />}
        </View>
        <IconAction
          disabled={isRefreshing}
          icon="refresh"
          iconColor={colors.primary}
          label={t('servers.subscription.refresh')}
          onPress={() => runThunk(refreshSubscription(id))}
        />
        <IconAction
          icon="dots-vertical"
          label={t('servers.actions.openFor', { name: subscription.name })}
          onPress={() => onOpenActions(section)}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 2,
    paddingStart: 14,
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
