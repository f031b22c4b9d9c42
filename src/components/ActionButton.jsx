import { StyleSheet } from 'react-native';
import {
  ActivityIndicator,
  Icon,
  Text,
  TouchableRipple,
  useTheme,
} from 'react-native-paper';
import { MIN_TOUCH_SIZE, SPACING } from '../utils/theme';

const ICON_SIZE = 18;

/** @returns {{color: string, backgroundColor?: string}} */
function getButtonColors(colors, { mode, disabled, textColor }) {
  if (mode === 'text') {
    return {
      color: disabled
        ? colors.onSurfaceDisabled
        : (textColor ?? colors.primary),
    };
  }
  if (disabled) {
    return {
      color: colors.onSurfaceDisabled,
      backgroundColor: colors.surfaceDisabled,
    };
  }
  return mode === 'contained'
    ? { color: colors.onPrimary, backgroundColor: colors.primary }
    : {
        color: colors.onSecondaryContainer,
        backgroundColor: colors.secondaryContainer,
      };
}

/**
 * A Material 3 button whose label wraps. Paper's truncates it and is 40 dp high.
 * @param {Object} props
 * @param {'text'|'contained'|'contained-tonal'} [props.mode]
 */
export default function ActionButton({
  label,
  icon,
  mode = 'text',
  textColor,
  compact = false,
  loading = false,
  disabled = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { color, backgroundColor } = getButtonColors(colors, {
    mode,
    disabled,
    textColor,
  });
  return (
    <TouchableRipple
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={onPress}
      role="button"
      style={[
        styles.button,
        (compact || mode === 'text') && styles.compact,
        { backgroundColor },
        style,
      ]}>
      <>
        {loading && (
          <ActivityIndicator aria-hidden color={color} size={ICON_SIZE} />
        )}
        {icon && !loading && (
          <Icon color={color} size={ICON_SIZE} source={icon} />
        )}
        <Text
          maxFontSizeMultiplier={1.5}
          style={[styles.label, { color }]}
          variant="labelLarge">
          {label}
        </Text>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minWidth: 64,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 20,
    paddingVertical: SPACING.small,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
  compact: { paddingHorizontal: SPACING.medium },
  label: { flexShrink: 1, textAlign: 'center' },
});
