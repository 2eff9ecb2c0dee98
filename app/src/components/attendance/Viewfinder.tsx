import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import CameraOff from 'react-native-feather/icons/CameraOff';
import Zap from 'react-native-feather/icons/Zap';
import ZapOff from 'react-native-feather/icons/ZapOff';
import { useLabels } from '../../hooks/useLabels';
import { useDevice } from '../../hooks/useServices';
import { colors, radius, size } from '../../styles/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Footer } from '../ui/Footer';
import { Column } from '../ui/layout';
import { Loaded } from '../ui/Loaded';

type Props = {
  /** Called again and again while a code stays in view. */
  onScan: (code: string) => void;
  /** Shown under the camera's view. */
  children: ReactNode;
};

function LiveCamera({ onScan, children }: Props) {
  const t = useLabels();
  const { camera, crashReporter } = useDevice();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isBroken, setIsBroken] = useState(false);

  function giveUp(error: unknown) {
    crashReporter.report(error);
    setIsBroken(true);
  }

  if (isBroken) {
    return (
      <EmptyState
        icon={CameraOff}
        title={t('scan.broken')}
        hint={t('scan.brokenHint')}
      >
        <Button label={t('action.retry')} onPress={() => setIsBroken(false)} />
      </EmptyState>
    );
  }
  return (
    <>
      <Column fills>
        <camera.QrScanner
          isTorchOn={isTorchOn}
          onScan={onScan}
          onError={giveUp}
        />
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View style={styles.target} />
        </View>
      </Column>
      <Footer>
        {children}
        <Button
          look="soft"
          icon={isTorchOn ? ZapOff : Zap}
          label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Footer>
    </>
  );
}

/** Reads QR codes, once the worker has allowed the camera. */
export function Viewfinder(props: Props) {
  const t = useLabels();
  const { camera, system } = useDevice();
  const permission = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => camera.requestPermission(),
    meta: { isSaved: false },
    // Android's question takes the app out of the front and back, which would
    // ask it again. So it is asked once a visit.
    staleTime: 'static',
    gcTime: 0,
  });

  const denied = (
    <EmptyState
      icon={CameraOff}
      title={t('scan.denied')}
      hint={t('scan.deniedHint')}
    >
      <Button
        label={t('action.openSettings')}
        onPress={() => system.openSettings()}
      />
      <Button
        look="soft"
        label={t('action.retry')}
        onPress={permission.refetch}
      />
    </EmptyState>
  );
  return (
    <Loaded query={permission}>
      {isAllowed => (isAllowed ? <LiveCamera {...props} /> : denied)}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center' },
  target: {
    width: '60%',
    aspectRatio: 1,
    borderRadius: radius.sheet,
    borderWidth: size.accentLine,
    borderColor: colors.white,
  },
});
