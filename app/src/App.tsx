import { useEffect, useState } from 'react';
import { Dimensions, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashBoundary } from './components/shell/CrashBoundary';
import { LabelsProvider } from './components/shell/LabelsProvider';
import { SessionGate } from './components/shell/SessionGate';
import { Toasts } from './components/shell/Toasts';
import type { Device } from './device/types';
import { ServicesContext } from './hooks/useServices';
import type { Channels } from './services/account';
import { createServices } from './services/createServices';
import { colors } from './styles/tokens';

type Props = { device: Device; apiUrl: string; channels?: Partial<Channels> };

// With no metrics the provider renders nothing until its first layout. None
// comes behind Android's lock screen, where a welfare check has to show.
const initialMetrics = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, ...Dimensions.get('window') },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

export function App({ device, apiUrl, channels }: Props) {
  const [services] = useState(() => createServices(device, apiUrl, channels));
  useEffect(() => {
    void services.session.resume();
    return services.session.close;
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.app}>
      <StatusBar barStyle="dark-content" />
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={services.store}>
            <LabelsProvider>
              <CrashBoundary crashReporter={device.crashReporter}>
                <SessionGate />
              </CrashBoundary>
              <Toasts />
            </LabelsProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.white },
});
