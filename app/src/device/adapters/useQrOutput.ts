import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';
import type { QrScannerProps } from '../types';

// A new array would rebuild the camera's output on every render.
const TYPES: ScannedObjectType[] = ['qr'];

/** iOS reads codes itself. Android's twin of this file needs ML Kit. */
export function useQrOutput({ onScan }: QrScannerProps): CameraOutput {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      const code = objects.find(isScannedCode)?.value;
      if (code) onScan(code);
    },
  });
}
