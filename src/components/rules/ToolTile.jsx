import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { SPACING } from '../../utils/theme';
import Panel from '../Panel';

/** A button that opens the screen `routeName`, for a wrapping row of tiles. */
export default function ToolTile({ icon, label, routeName }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  return (
    <Panel isHighlighted style={styles.tile}>
      <TouchableRipple
        onPress={() => navigation.navigate(routeName)}
        role="button">
        <View style={styles.content}>
          <Icon color={colors.onSecondaryContainer} size={24} source={icon} />
          <Text
            style={[styles.label, { color: colors.onSecondaryContainer }]}
            variant="labelLarge">
            {label}
          </Text>
        </View>
      </TouchableRipple>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, maxWidth: '100%' },
  content: { alignItems: 'center', gap: 4, padding: SPACING.medium },
  label: { textAlign: 'center' },
});
