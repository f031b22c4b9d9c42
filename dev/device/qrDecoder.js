import {
  BarcodeDetector,
  setZXingModuleOverrides,
} from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import zxingWasm from 'zxing-wasm/reader/zxing_reader.wasm';

/** Gives expo-camera a decoder that loads from this origin instead of a CDN. */
export function configureQrDecoder() {
  setZXingModuleOverrides({
    locateFile: () => Asset.fromModule(zxingWasm).uri,
  });
  window.BarcodeDetector = BarcodeDetector;
}
