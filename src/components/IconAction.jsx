import { StyleSheet } from 'react-native';
import { Icon, TouchableRipple, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../utils/theme';

/** @returns {{color: string, backgroundColor?: string}} */
function getIconColors(colors, { disabled, isSelected, iconColor }) {
  if (disabled) {
    return { color: colors.onSurfaceDisabled };
  }
  return isSelected
    ? { color: colors.onPrimary, backgroundColor: colors.primary }
    : { color: iconColor ?? colors.onSurfaceVariant };
}

/**
 * A Material 3 icon button of 48 dp. Paper's is 40 dp, and adds an animated
 * layer that slows down headers and lists.
 */
export default function IconAction({
  icon,
  iconColor,
  label,
  isSelected = false,
  disabled = false,
  onPress,
  style,
}) {
  const { colors } = useTheme();
  const { color, backgroundColor } = getIconColors(colors, {
    disabled,
    isSelected,
    iconColor,
  });
  return (
    <TouchableRipple
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={onPress}
      role="button"
      style={[styles.button, { backgroundColor }, style]}>
      <Icon color={color} size={24} source={icon} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
});
