import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import useRunThunk from '../hooks/useRunThunk';
import { saveChange } from '../store/configuration';
import { dismissMessage } from '../store/messages';
import { MIN_TOUCH_SIZE } from '../utils/theme';

/** The app's snackbar. It stays above the keyboard. */
export default function MessageBar({ bottomOffset = 0 }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const runThunk = useRunThunk();
  const message = useSelector(state => state.messages.current);
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  if (!message) {
    return null;
  }

  const undoAction = message.undoChange && {
    label: t('common.undo'),
    contentStyle: styles.action,
    onPress: () => runThunk(saveChange(message.undoChange)),
  };
  return (
    <Snackbar
      key={message.id}
      action={undoAction}
      duration={undoAction ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      onDismiss={() => dispatch(dismissMessage())}
      pointerEvents={undoAction ? 'auto' : 'none'}
      testID="message-bar"
      visible
      wrapperStyle={{ bottom: Math.max(bottomOffset, keyboardHeight) }}>
      {t(message.code, message.values)}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: MIN_TOUCH_SIZE },
});
