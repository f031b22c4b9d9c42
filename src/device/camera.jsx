import { Camera, CameraView } from 'expo-camera';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

// Live scanning works without Google Play services; launchScanner does not.
function QrScanner({ onScan, style }) {
  // `data` is ML Kit's display text, which can omit part of the content.
  const handleBarcode = ({ raw, data }) => onScan(raw ?? data);
  return (
    <CameraView
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={handleBarcode}
      style={style}
    />
  );
}

/** @type {import('../types/device').Camera} */
export const camera = {
  QrScanner,
  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted;
  },
};
