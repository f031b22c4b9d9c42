import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FAB_CLEARANCE, SPACING } from '../utils/theme';
import CardCell from './CardCell';

// Anchoring would scroll a row that is inserted at the top out of view.
const NO_SCROLL_ANCHORING = { disabled: true };
/** Android's default. Each search or refresh renders the rows in this margin too. */
const DRAW_DISTANCE = 250;

function CardSeparator() {
  return <View style={styles.separator} />;
}

/**
 * A FlashList with the app's card spacing, whose last row scrolls clear of the
 * keyboard and the FAB. Other props go to the list.
 */
export default function CardList({ hasFab = false, ...listProps }) {
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const paddingBottom = Math.max(
    keyboardHeight + SPACING.medium,
    hasFab ? FAB_CLEARANCE : 0,
  );
  return (
    <FlashList
      CellRendererComponent={CardCell}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      drawDistance={DRAW_DISTANCE}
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
  separator: { height: SPACING.medium },
});
