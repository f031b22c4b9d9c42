import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { CARD_RADIUS, getToneColors } from '../utils/theme';

const AVATAR_SIZE = 44;

/** The rounded square that leads a row. It shows an icon, an emoji or a short label. */
export default function SquareAvatar({
  icon,
  emoji,
  label,
  tone = 'primary',
  style,
}) {
  const { colors } = useTheme();
  const { background, foreground } = getToneColors(colors, tone);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { backgroundColor: background }, style]}>
      {icon ? (
        <Icon color={foreground} size={24} source={icon} />
      ) : (
        <Text
          allowFontScaling={false}
          style={{ color: foreground }}
          variant={emoji ? 'titleLarge' : 'labelLarge'}>
          {emoji ?? label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: CARD_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
