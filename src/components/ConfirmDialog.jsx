import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { Dialog, Text, useTheme } from 'react-native-paper';
import ActionButton from './ActionButton';

export default function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onDismiss,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!visible) {
    return null;
  }
  // Unlike a Portal, a Modal confines the screen reader and can cover a Sheet.
  return (
    <Modal
      aria-label={title}
      navigationBarTranslucent
      onRequestClose={onDismiss}
      statusBarTranslucent
      transparent>
      <Dialog onDismiss={onDismiss} style={styles.dialog} visible>
        <Dialog.Title>{title}</Dialog.Title>
        <ScrollView>
          <Dialog.Content>
            <Text variant="bodyMedium">{message}</Text>
          </Dialog.Content>
        </ScrollView>
        <Dialog.Actions style={styles.actions}>
          <ActionButton
            label={cancelLabel ?? t('common.cancel')}
            onPress={onDismiss}
          />
          <ActionButton
            label={confirmLabel}
            onPress={onConfirm}
            textColor={isDestructive ? colors.error : colors.primary}
          />
        </Dialog.Actions>
      </Dialog>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%' },
  actions: { flexWrap: 'wrap' },
});
