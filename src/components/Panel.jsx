import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CARD_RADIUS, SPACING } from '../utils/theme';

/**
 * The app's rounded card. It is one plain view, because Paper's Card adds
 * animated layers that slow down long lists.
 */
export default function Panel({
  isPadded = false,
  isHighlighted = false,
  style,
  ...viewProps
}) {
  const { colors } = useTheme();
  const backgroundColor = isHighlighted
    ? colors.secondaryContainer
    : colors.elevation.level2;
  return (
    <View
      style={[
        styles.panel,
        isPadded && styles.padded,
        { backgroundColor },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: CARD_RADIUS, overflow: 'hidden' },
  padded: { padding: SPACING.large, gap: SPACING.medium },
});
