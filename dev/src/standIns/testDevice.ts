import type { Device } from '@rotalight/app/device/types';
import { createCell } from './common/cell';
import { createConnectivity } from './common/connectivity';
import { createLocation } from './common/location';
import { createDatePicker } from './test/datePicker';
import { createMemoryKeychain, createMemoryStorage } from './test/storage';
import { createSystem } from './test/system';

export type TestControls = ReturnType<typeof createTestDevice>['controls'];

/** A phone for tests. Hand the same one to a new `<App>` to restart the app. */
export function createTestDevice() {
  const online = createCell(true);
  const storageFull = createCell(false);
  const { location, setPosition } = createLocation();
  const { DatePicker, setNextDatePick } = createDatePicker();
  const { system, controls: systemControls } = createSystem();
  const crashes: unknown[] = [];

  const device: Device = {
    storage: createMemoryStorage(storageFull),
    keychain: createMemoryKeychain(),
    connectivity: createConnectivity(online),
    location,
    system,
    crashReporter: { report: error => void crashes.push(error) },
    DatePicker,
  };

  const controls = {
    setOnline: online.set,
    isOnline: online.get,
    setStorageFull: storageFull.set,
    setPosition,
    setNextDatePick,
    crashes,
    ...systemControls,
  };

  return { device, controls };
}
