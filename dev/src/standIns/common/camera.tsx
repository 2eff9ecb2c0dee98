import type { Camera, QrScannerProps } from '@rotalight/app/device/types';
import { colors } from '@rotalight/app/styles/tokens';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { createCell } from './cell';

export function createCamera() {
  const denied = createCell(false);
  const torch = createCell(false);
  const codeInView = createCell('');
  const fault = createCell<Error | null>(null);

  function QrScanner({ isTorchOn, onScan, onError }: QrScannerProps) {
    useEffect(() => codeInView.subscribe(onScan), [onScan]);
    useEffect(() => fault.subscribe(onError), [onError]);
    useEffect(() => {
      torch.set(isTorchOn);
      return () => torch.set(false);
    }, [isTorchOn]);

    return (
      <View testID="qr-scanner" style={isTorchOn ? styles.lit : styles.dark} />
    );
  }

  const camera: Camera = {
    requestPermission: () => Promise.resolve(!denied.get()),
    QrScanner,
  };

  const controls = {
    /** Refuses both scanning and taking a photo. */
    setCameraDenied: denied.set,
    isCameraDenied: denied.get,
    /** Holds a code up to the scanner that is on screen. */
    scan: codeInView.set,
    breakScanner: () => fault.set(new Error('The camera stopped.')),
    isTorchOn: torch.get,
  };

  return { camera, controls };
}

const styles = StyleSheet.create({
  dark: { flex: 1, backgroundColor: colors.text },
  lit: { flex: 1, backgroundColor: colors.muted },
});
