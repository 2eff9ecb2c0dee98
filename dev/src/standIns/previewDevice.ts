import type { Device } from '@rotalight/app/device/types';
import { createCell } from './common/cell';
import { createConnectivity } from './common/connectivity';
import { createLocation } from './common/location';
import { BrowserDatePicker } from './preview/BrowserDatePicker';
import { browserKeychain, browserStorage } from './preview/storage';
import { browserSystem } from './preview/system';

export type PreviewControls = ReturnType<
  typeof createPreviewDevice
>['controls'];

/** A phone for the browser preview, worked from the preview's side panel. */
export function createPreviewDevice() {
  const online = createCell(true);
  const { location, setPosition } = createLocation();

  const device: Device = {
    storage: browserStorage,
    keychain: browserKeychain,
    connectivity: createConnectivity(online),
    location,
    system: browserSystem,
    crashReporter: { report: error => console.error(error) },
    DatePicker: BrowserDatePicker,
  };

  const controls = { setOnline: online.set, isOnline: online.get, setPosition };

  return { device, controls };
}
