import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, SPACING } from '../../utils/theme';
import IconAction from '../IconAction';
import SkippedButton from './SkippedButton';

/**
 * What the text holds, what was skipped, and the control that checks every row.
 * @param {Object} props
 * @param {import('../../store/serverImport').ImportPreview} props.preview
 */
export default function PreviewSummary({
  preview,
  areAllChecked,
  onToggleAll,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { servers, subscriptions, skipped } = preview;
  const entryCount = servers.length + subscriptions.length;
  if (entryCount === 0 && skipped.length === 0) {
    return null;
  }
  const counts = [
    subscriptions.length > 0 &&
      t('import.subscriptionCount', { count: subscriptions.length }),
    servers.length > 0 && t('servers.serverCount', { count: servers.length }),
  ];
  return (
    <View style={styles.summary}>
      <View style={styles.counts}>
        <Text
          accessibilityLiveRegion="polite"
          style={{ color: colors.primary }}
          variant="titleMedium">
          {counts.filter(Boolean).join(' · ')}
        </Text>
        <SkippedButton skipped={skipped} />
      </View>
      {entryCount > 1 && (
        <IconAction
          icon={
            areAllChecked
              ? 'checkbox-multiple-marked'
              : 'checkbox-multiple-blank-outline'
          }
          iconColor={colors.primary}
          label={t(areAllChecked ? 'import.selectNone' : 'import.selectAll')}
          onPress={onToggleAll}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingStart: SPACING.small,
    paddingEnd: 2,
  },
  counts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
