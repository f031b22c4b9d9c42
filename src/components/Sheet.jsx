import { Modal } from 'react-native';
import ModalMessageBar from './ModalMessageBar';
import SheetBody from './SheetBody';

/**
 * A modal bottom sheet. It scrolls its children and fits their height; with
 * `isFullHeight` it fills the screen, and the children bring their own list.
 */
export default function Sheet({ visible, ...bodyProps }) {
  if (!visible) {
    return null;
  }
  return (
    <Modal
      aria-label={bodyProps.title}
      navigationBarTranslucent
      onRequestClose={bodyProps.onDismiss}
      statusBarTranslucent
      transparent>
      <SheetBody {...bodyProps} />
      <ModalMessageBar />
    </Modal>
  );
}
