import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { FAB_CLEARANCE, SPACING } from '../utils/theme';

// Anchoring would scroll a row that is inserted at the top out of view.
const NO_SCROLL_ANCHORING = { disabled: true };

function CardSeparator() {
  return <View style={styles.separator} />;
}

/** A FlashList with the app's card spacing. Other props go to the list. */
export default function CardList({ hasFab = false, ...listProps }) {
  return (
    <FlashList
      contentContainerStyle={hasFab ? styles.contentWithFab : styles.content}
      ItemSeparatorComponent={CardSeparator}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.medium },
  contentWithFab: { padding: SPACING.medium, paddingBottom: FAB_CLEARANCE },
  separator: { height: SPACING.medium },
});
