import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { SPACING } from '../../utils/theme';
import Panel from '../Panel';

/** A card of `[label, value]` pairs. Pairs without a value are left out. */
export default function DetailList({ details }) {
  const { colors } = useTheme();
  return (
    <Panel isPadded>
      {details
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} style={styles.detail}>
            <Text
              style={{ color: colors.onSurfaceVariant }}
              variant="bodyMedium">
              {label}
            </Text>
            <Text selectable style={styles.value} variant="bodyMedium">
              {value}
            </Text>
          </View>
        ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  detail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.large,
  },
  value: { flexShrink: 1, maxWidth: '100%' },
});
