import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACING } from '../utils/theme';

/** Keeps the focused field's helper text above the keyboard too. */
const KEYBOARD_OFFSET = 64;

/** A scrolling column of cards or fields that stays clear of the keyboard. */
export default function ScrollContent({ style, children }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled">
      <View style={[styles.content, style]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.medium,
    padding: SPACING.medium,
    paddingBottom: SPACING.extraLarge,
  },
});
