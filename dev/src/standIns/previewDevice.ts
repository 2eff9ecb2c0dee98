import type { Device } from '@rotalight/app/device/types';
import { createCamera } from './common/camera';
import { createCell } from './common/cell';
import { createConnectivity } from './common/connectivity';
import { createLocation } from './common/location';
import { createMap } from './common/map';
import { createNotifications } from './common/notifications';
import { BrowserDatePicker } from './preview/BrowserDatePicker';
import { createBrowserDocuments } from './preview/documents';
import { createBrowserFiles } from './preview/files';
import { browserPasskeys } from './preview/passkeys';
import { browserKeychain, browserStorage } from './preview/storage';
import { browserSystem } from './preview/system';

export type PreviewControls = ReturnType<
  typeof createPreviewDevice
>['controls'];

const ALARM_TICK_MS = 500;

/** A phone for the browser preview, worked from the preview's side panel. */
export function createPreviewDevice() {
  const online = createCell(true);
  const { location, setPosition } = createLocation();
  const { camera, controls: cameraControls } = createCamera();
  const { files, disk } = createBrowserFiles(online.get);
  const alerts = createNotifications({
    now: () => browserSystem.now(),
    openSetting: () => browserSystem.openSettings(),
  });
  setInterval(alerts.ringDue, ALARM_TICK_MS);

  const device: Device = {
    storage: browserStorage,
    keychain: browserKeychain,
    connectivity: createConnectivity(online),
    location,
    system: browserSystem,
    crashReporter: { report: error => console.error(error) },
    DatePicker: BrowserDatePicker,
    camera,
    files,
    documents: createBrowserDocuments(disk),
    notifications: alerts.notifications,
    map: createMap(online.get),
    passkeys: browserPasskeys,
    shareText: text =>
      Promise.resolve(void window.prompt('A phone shares this:', text)),
  };

  const controls = {
    setOnline: online.set,
    isOnline: online.get,
    setPosition,
    ...cameraControls,
    ...alerts.controls,
  };

  return { device, controls };
}
