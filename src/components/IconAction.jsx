import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../utils/theme';

/** Paper's IconButton with an accessible name and a 48 dp target. */
export default function IconAction({ label, style, ...buttonProps }) {
  return (
    <IconButton
      accessibilityLabel={label}
      style={[styles.button, style]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    margin: 0,
  },
});
