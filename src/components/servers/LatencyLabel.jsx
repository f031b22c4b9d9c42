import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { selectIsLatencyPending } from '../../store/latencyTests';

const SLOW_LATENCY_MS = 600;

/** Selects its own result, so that a streamed result renders nothing else. */
export default function LatencyLabel({ serverId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const latencyMs = useSelector(state => state.latencies[serverId]?.latencyMs);
  const isPending = useSelector(state =>
    selectIsLatencyPending(state, serverId),
  );

  function describeLatency() {
    if (isPending) {
      return {
        text: t('servers.latency.pending'),
        color: colors.onSurfaceVariant,
      };
    }
    if (latencyMs === undefined) {
      return { text: '' };
    }
    if (latencyMs === null) {
      return { text: t('servers.latency.timeout'), color: colors.error };
    }
    return {
      text: t('common.units.milliseconds', { value: latencyMs }),
      color: latencyMs < SLOW_LATENCY_MS ? colors.success : colors.warning,
    };
  }

  const { text, color } = describeLatency();
  return (
    <Text
      maxFontSizeMultiplier={1.3}
      style={[styles.label, { color }]}
      variant="labelLarge">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The reserved width keeps a name from wrapping anew when its result arrives.
  label: { minWidth: 60, textAlign: 'right' },
});
