import BottomSheet from '@devvie/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Text, useTheme } from 'react-native-paper';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { MIN_TOUCH_SIZE, SPACING } from '../utils/theme';

/** The library's drag handle, which takes part of the sheet's height. */
const HANDLE_HEIGHT = 40;
const OPEN_DURATION_MS = 300;

/** The backdrop and surface of an open Sheet. */
export default function SheetBody({
  title,
  description,
  isFullHeight = false,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const frame = useSafeAreaFrame();
  const [modalHeight, setModalHeight] = useState(frame.height);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const sheetRef = useRef(null);
  const [contentHeight, setContentHeight] = useState(0);

  const paddingBottom = Math.max(insets.bottom, keyboardHeight);
  const maxHeight = modalHeight - insets.top - MIN_TOUCH_SIZE - HANDLE_HEIGHT;
  const height = isFullHeight
    ? maxHeight
    : Math.min(maxHeight, Math.ceil(contentHeight) + paddingBottom);

  // A field behind the sheet would keep the keyboard open over it.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // The library sizes its container only in open().
  useEffect(() => sheetRef.current.open(), [height]);

  const heading = (
    <View style={styles.heading}>
      <Text numberOfLines={3} role="heading" variant="headlineSmall">
        {title}
      </Text>
      {Boolean(description) && (
        <Text style={{ color: colors.onSurfaceVariant }} variant="bodyMedium">
          {description}
        </Text>
      )}
    </View>
  );

  return (
    <>
      {/* The library's backdrop needs StyleSheet.absoluteFillObject, which React Native 0.86 lacks. */}
      <Pressable
        aria-label={t('common.close')}
        onLayout={event => setModalHeight(event.nativeEvent.layout.height)}
        onPress={onDismiss}
        role="button"
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      />
      <BottomSheet
        ref={sheetRef}
        closeDuration={OPEN_DURATION_MS}
        disableBodyPanning
        disableKeyboardHandling
        dragHandleStyle={{ backgroundColor: colors.outline }}
        height={height + HANDLE_HEIGHT}
        modal={false}
        onClose={onDismiss}
        openDuration={OPEN_DURATION_MS}
        style={{ backgroundColor: colors.surface }}>
        <View style={{ height, paddingBottom }}>
          {isFullHeight ? (
            <>
              {heading}
              <View style={styles.fill}>{children}</View>
            </>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              onContentSizeChange={(width, newHeight) =>
                setContentHeight(newHeight)
              }>
              {heading}
              <View style={styles.content}>{children}</View>
            </ScrollView>
          )}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: {
    gap: SPACING.small,
    paddingHorizontal: 20,
    paddingBottom: SPACING.small,
  },
  content: {
    gap: SPACING.medium,
    padding: SPACING.medium,
    paddingBottom: SPACING.large,
  },
});
