import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import type { QrScannerProps } from '../types';

// A new array would rebuild the camera's output on every render.
const FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrOutput({ onScan, onError }: QrScannerProps): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) onScan(barcode.rawValue);
    },
    onError,
  });
}
