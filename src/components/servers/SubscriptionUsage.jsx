import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text, useTheme } from 'react-native-paper';
import useFormatters from '../../hooks/useFormatters';
import { getExpiryStatus } from '../../store/subscriptionRecord';
import { SPACING } from '../../utils/theme';
import StatusChip from '../StatusChip';

const CHIP_PROPS_BY_EXPIRY_STATUS = {
  valid: { tone: 'neutral', icon: 'calendar-outline' },
  expiring: { tone: 'warning', icon: 'clock-alert-outline' },
  expired: { tone: 'error', icon: 'calendar-remove-outline' },
};

/** The data used and the expiry, as far as the provider reports them. */
export default function SubscriptionUsage({ subscription, now }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatBytes, formatDate } = useFormatters();
  const { uploadBytes, downloadBytes, totalBytes, expiresAt } = subscription;
  const hasUsage = (uploadBytes ?? downloadBytes ?? totalBytes) !== null;
  if (!hasUsage && expiresAt === null) {
    return null;
  }
  const usedBytes = (uploadBytes ?? 0) + (downloadBytes ?? 0);
  const used = formatBytes(usedBytes);
  const isUsedUp = totalBytes !== null && usedBytes >= totalBytes;
  const expiryStatus = expiresAt !== null && getExpiryStatus(expiresAt, now);

  return (
    <View style={styles.usage}>
      <View style={styles.labels}>
        {hasUsage && (
          <Text style={styles.amount} variant="titleSmall">
            {totalBytes === null
              ? t('servers.subscription.usageUnlimited', { used })
              : t('servers.subscription.usage', {
                  used,
                  total: formatBytes(totalBytes),
                })}
          </Text>
        )}
        {isUsedUp && (
          <StatusChip
            icon="gauge-full"
            label={t('servers.subscription.usedUp')}
            tone="error"
          />
        )}
        {expiryStatus && (
          <StatusChip
            label={t(`servers.subscription.${expiryStatus}`, {
              date: formatDate(expiresAt),
            })}
            {...CHIP_PROPS_BY_EXPIRY_STATUS[expiryStatus]}
          />
        )}
      </View>
      {totalBytes !== null && (
        <View style={styles.bar}>
          <ProgressBar
            aria-label={t('servers.subscription.usageLabel')}
            color={isUsedUp ? colors.error : colors.primary}
            progress={Math.min(1, usedBytes / totalBytes)}
            style={styles.bar}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  usage: { gap: SPACING.medium, paddingHorizontal: 14, paddingVertical: 4 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.small,
  },
  amount: { marginEnd: 'auto' },
  bar: { height: 6, borderRadius: 3 },
});
