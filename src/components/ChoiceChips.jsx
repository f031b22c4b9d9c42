import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { CARD_RADIUS, MIN_TOUCH_SIZE, SPACING } from '../utils/theme';

/**
 * A wrapping row of chips, one of which is chosen. Paper's Chip is 32 dp high.
 * @param {Object} props
 * @param {{value: *, label: string}[]} props.options
 */
export default function ChoiceChips({
  label,
  options,
  value,
  onChange,
  style,
}) {
  const { colors } = useTheme();

  function renderChip(option) {
    const isChecked = option.value === value;
    const color = isChecked
      ? colors.onSecondaryContainer
      : colors.onSurfaceVariant;
    const colorStyle = isChecked
      ? {
          backgroundColor: colors.secondaryContainer,
          borderColor: colors.secondaryContainer,
        }
      : { borderColor: colors.outlineVariant };
    return (
      <TouchableRipple
        key={String(option.value)}
        aria-checked={isChecked}
        borderless
        onPress={() => onChange(option.value)}
        role="radio"
        style={[styles.chip, colorStyle]}>
        <View style={styles.content}>
          {isChecked && <Icon color={color} size={18} source="check" />}
          <Text style={[styles.label, { color }]} variant="labelLarge">
            {option.label}
          </Text>
        </View>
      </TouchableRipple>
    );
  }

  return (
    <View aria-label={label} role="radiogroup" style={[styles.group, style]}>
      {options.map(renderChip)}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  chip: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.medium,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
  },
  label: { flexShrink: 1 },
});
