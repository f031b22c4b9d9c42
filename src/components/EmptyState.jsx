import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { SPACING } from '../utils/theme';

/** A large icon, a title and one line. `children` are the buttons under them. */
export default function EmptyState({ icon, title, message, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.icon, { backgroundColor: colors.primaryContainer }]}>
        <Icon color={colors.onPrimaryContainer} size={52} source={icon} />
      </View>
      <Text role="heading" style={styles.text} variant="headlineSmall">
        {title}
      </Text>
      <Text
        style={[styles.text, { color: colors.onSurfaceVariant }]}
        variant="bodyMedium">
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.medium,
    padding: SPACING.extraLarge,
  },
  icon: { padding: 22, borderRadius: 28, marginBottom: SPACING.small },
  text: { textAlign: 'center', maxWidth: 320 },
  actions: {
    gap: SPACING.medium,
    width: '100%',
    maxWidth: 320,
    marginTop: SPACING.large,
  },
});
