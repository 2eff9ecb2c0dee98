import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  useCameraDevice,
  VisionCamera,
} from 'react-native-vision-camera';
import type { Camera, QrScannerProps } from '../types';
import { useQrOutput } from './useQrOutput';

function QrScanner(props: QrScannerProps) {
  const output = useQrOutput(props);
  const hasTorch = useCameraDevice('back')?.hasTorch;
  const [isRunning, setIsRunning] = useState(false);
  const torchMode = props.isTorchOn ? 'on' : 'off';

  return (
    <CameraView
      isActive
      device="back"
      outputs={[output]}
      // Android refuses even `off` from a camera that is idle or has no torch.
      torchMode={isRunning && hasTorch ? torchMode : undefined}
      style={styles.camera}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={props.onError}
    />
  );
}

export const camera: Camera = {
  requestPermission: () => VisionCamera.requestCameraPermission(),
  QrScanner,
};

const styles = StyleSheet.create({ camera: { flex: 1 } });
