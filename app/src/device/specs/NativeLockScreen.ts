import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The parts of a full-screen alert that notifee has no call for. */
export interface Spec extends TurboModule {
  canShowFullScreenAlerts(): Promise<boolean>;
  openFullScreenAlertSetting(): Promise<void>;
  setShownOverLockScreen(isShown: boolean): void;
}

/** Null on iOS, which has no full-screen alerts. */
export const NativeLockScreen = TurboModuleRegistry.get<Spec>('LockScreen');
