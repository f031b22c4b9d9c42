import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../utils/theme';

/** Paper's Button with a 48 dp target. */
export default function ActionButton({ label, style, ...buttonProps }) {
  return (
    <Button
      accessibilityLabel={label}
      contentStyle={styles.content}
      maxFontSizeMultiplier={1.5}
      style={[styles.button, style]}
      {...buttonProps}>
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: MIN_TOUCH_SIZE / 2, maxWidth: '100%' },
  content: { minHeight: MIN_TOUCH_SIZE },
});
