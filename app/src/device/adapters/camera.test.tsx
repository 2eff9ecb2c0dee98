import {
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { useCameraDevice, useObjectOutput } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { camera } from './camera';
import { useQrOutput } from './useQrOutput.android';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  isScannedCode: object => 'value' in object,
  useCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

function openScanner({ hasTorch = true, onScan = jest.fn() } = {}) {
  useCameraDevice.mockReturnValue({ hasTorch });
  render(<camera.QrScanner isTorchOn onScan={onScan} onError={jest.fn()} />);
}

test('the torch waits until the camera runs', () => {
  openScanner();
  expect(screen.root.props.torchMode).toBeUndefined();

  fireEvent(screen.root, 'started');

  expect(screen.root.props.torchMode).toBe('on');
});

test('a camera with no torch is never asked for one', () => {
  openScanner({ hasTorch: false });

  fireEvent(screen.root, 'started');

  expect(screen.root.props.torchMode).toBeUndefined();
});

test('iOS passes on a code only once it can read it', () => {
  const onScan = jest.fn();
  openScanner({ onScan });
  const { onObjectsScanned } = useObjectOutput.mock.lastCall[0];

  [[], [{ value: undefined }], [{ value: 'gate' }]].forEach(onObjectsScanned);

  expect(onScan.mock.calls).toEqual([['gate']]);
});

test('Android passes on a code only once it can read it', () => {
  const onScan = jest.fn();
  renderHook(() => useQrOutput({ onScan }));
  const { onBarcodeScanned } = useBarcodeScannerOutput.mock.lastCall[0];

  [[], [{}], [{ rawValue: 'gate' }]].forEach(onBarcodeScanned);

  expect(onScan.mock.calls).toEqual([['gate']]);
});
