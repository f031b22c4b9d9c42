import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { getToneColors } from '../utils/theme';

/** A small label of state that takes no input. */
export default function StatusChip({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { background, foreground } = getToneColors(colors, tone);
  return (
    <View style={[styles.chip, { backgroundColor: background }, style]}>
      {icon && <Icon color={foreground} size={14} source={icon} />}
      <Text style={[styles.label, { color: foreground }]} variant="labelMedium">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 8,
  },
  label: { flexShrink: 1 },
});
