import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import useFormatters from '../../hooks/useFormatters';
import { CARD_RADIUS, MIN_TOUCH_SIZE, SPACING } from '../../utils/theme';
import { getSectionName } from '../targetLabels';

/** The collapsible title of the Groups or Manual section. */
export default function SectionHeader({ section, isExpanded, onToggle }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  return (
    <TouchableRipple
      aria-expanded={isExpanded}
      borderless
      onPress={onToggle}
      role="button"
      style={styles.header}>
      <View style={styles.content}>
        <Text style={{ color: colors.primary }} variant="titleMedium">
          {getSectionName(t, section)}
        </Text>
        <Text
          style={[styles.count, { color: colors.onSurfaceVariant }]}
          variant="labelLarge">
          {formatNumber(section.targets.length)}
        </Text>
        <Icon
          color={colors.onSurfaceVariant}
          size={24}
          source={isExpanded ? 'chevron-up' : 'chevron-down'}
        />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  header: { borderRadius: CARD_RADIUS },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
  },
  count: { marginEnd: 'auto' },
});
