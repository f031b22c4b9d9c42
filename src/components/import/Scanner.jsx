import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import useDevice from '../../hooks/useDevice';
import useIsAppVisible from '../../hooks/useIsAppVisible';
import useRunThunk from '../../hooks/useRunThunk';
import { SPACING } from '../../utils/theme';
import ActionButton from '../ActionButton';
import EmptyState from '../EmptyState';
import Panel from '../Panel';

/** The camera's viewfinder, or the way to allow the camera. */
export default function Scanner({ onScan }) {
  const { t } = useTranslation();
  const { camera, links } = useDevice();
  const runThunk = useRunThunk();
  const isAppVisible = useIsAppVisible();
  const [isGranted, setIsGranted] = useState(null);
  // Android's permission dialog also hides the app, so asking on every return
  // would loop. This asks once, and again after each visit to the settings.
  const shouldRequestRef = useRef(true);

  useEffect(() => {
    if (isAppVisible && shouldRequestRef.current) {
      shouldRequestRef.current = false;
      camera.requestPermission().then(setIsGranted, () => setIsGranted(false));
    }
  }, [camera, isAppVisible]);

  function openSettings() {
    shouldRequestRef.current = true;
    runThunk(() => links.openAppSettings());
  }

  if (isGranted === false) {
    return (
      <EmptyState
        icon="camera-off-outline"
        message={t('import.camera.deniedMessage')}
        title={t('import.camera.deniedTitle')}>
        <ActionButton
          icon="cog-outline"
          label={t('import.camera.openSettings')}
          mode="contained"
          onPress={openSettings}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <Panel style={styles.viewfinder}>
        {isGranted && (
          <camera.QrScanner onScan={onScan} style={StyleSheet.absoluteFill} />
        )}
        <View style={styles.frame} />
      </Panel>
      <Text style={styles.hint} variant="bodyMedium">
        {t('import.camera.hint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1, padding: 44, backgroundColor: 'black' },
  frame: { flex: 1, borderRadius: 24, borderWidth: 3, borderColor: 'white' },
  hint: { padding: SPACING.medium, textAlign: 'center' },
});
