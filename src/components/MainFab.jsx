import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { SPACING } from '../utils/theme';

/** The height of the FAB with its margin. */
export const FAB_HEIGHT = 72;

/** Provides the state setter for the number of FABs on focused screens. */
export const SetFabCountContext = createContext(null);

/** The extended FAB that holds a screen's main action. */
export default function MainFab({ icon = 'plus', ...fabProps }) {
  const setFabCount = useContext(SetFabCountContext);
  useFocusEffect(
    useCallback(() => {
      setFabCount(count => count + 1);
      return () => setFabCount(count => count - 1);
    }, [setFabCount]),
  );
  return <FAB icon={icon} style={styles.fab} {...fabProps} />;
}

const styles = StyleSheet.create({
  fab: { position: 'absolute', bottom: SPACING.large, end: SPACING.large },
});
