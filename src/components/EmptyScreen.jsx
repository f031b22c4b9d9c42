import { ScrollView, StyleSheet } from 'react-native';
import EmptyState from './EmptyState';

/** An EmptyState that fills the screen, and scrolls when its text is large. */
export default function EmptyScreen(emptyStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...emptyStateProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
