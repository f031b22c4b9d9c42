import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { SPACING } from '../utils/theme';
import SquareAvatar from './SquareAvatar';

/**
 * Avatar, title, subtitle and accessory. With `onPress` the whole row is one
 * control, so `trailing` must not be interactive. `children` go under the subtitle.
 */
export default function Row({
  icon,
  tone = 'secondary',
  leading,
  title,
  titleLines,
  subtitle,
  subtitleLines,
  trailing,
  children,
  ...containerProps
}) {
  const { colors } = useTheme();
  const content = (
    <View style={[styles.row, containerProps.disabled && styles.disabled]}>
      {leading ?? (icon && <SquareAvatar icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <Text numberOfLines={titleLines} variant="titleMedium">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            numberOfLines={subtitleLines}
            style={{ color: colors.onSurfaceVariant }}
            variant="bodyMedium">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );

  return containerProps.onPress ? (
    <TouchableRipple role="button" {...containerProps}>
      {content}
    </TouchableRipple>
  ) : (
    <View {...containerProps}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: SPACING.medium,
  },
  text: { flex: 1 },
  disabled: { opacity: 0.5 },
});
