import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { SPACING } from '../utils/theme';

/** The extended FAB that holds a screen's main action. */
export default function MainFab({ icon = 'plus', ...fabProps }) {
  return <FAB icon={icon} style={styles.fab} {...fabProps} />;
}

const styles = StyleSheet.create({
  fab: { position: 'absolute', bottom: SPACING.large, end: SPACING.large },
});
