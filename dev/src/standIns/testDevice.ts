import type { Device } from '@rotalight/app/device/types';
import { createCamera } from './common/camera';
import { createCell } from './common/cell';
import { createConnectivity } from './common/connectivity';
import { createDisk } from './common/disk';
import { createLocation } from './common/location';
import { createMap } from './common/map';
import { createNotifications } from './common/notifications';
import { createDatePicker } from './test/datePicker';
import { createDocuments } from './test/documents';
import { createTestFiles } from './test/files';
import { createPasskeys } from './test/passkeys';
import { createMemoryKeychain, createMemoryStorage } from './test/storage';
import { createSystem } from './test/system';

export type TestControls = ReturnType<typeof createTestDevice>['controls'];

/** A phone for tests. Hand the same one to a new `<App>` to restart the app. */
export function createTestDevice() {
  const online = createCell(true);
  const storageFull = createCell(false);
  const mapFails = createCell(false);
  const disk = createDisk();
  const crashes: unknown[] = [];
  const sharedTexts: string[] = [];

  const { location, setPosition } = createLocation();
  const { DatePicker, setNextDatePick } = createDatePicker();
  const { system, watchClock, controls: systemControls } = createSystem();
  const { camera, controls: cameraControls } = createCamera();
  const { documents, controls: documentControls } = createDocuments(disk);
  const { passkeys, controls: passkeyControls } = createPasskeys();
  const { files, controls: fileControls } = createTestFiles(disk, {
    isOnline: online.get,
    isStorageFull: storageFull.get,
    isCameraDenied: cameraControls.isCameraDenied,
  });
  const alerts = createNotifications({
    now: () => system.now(),
    openSetting: permission => system.openUrl(`app-settings:${permission}`),
  });
  watchClock(alerts.ringDue);

  const device: Device = {
    storage: createMemoryStorage(storageFull),
    keychain: createMemoryKeychain(),
    connectivity: createConnectivity(online),
    location,
    system,
    crashReporter: { report: error => void crashes.push(error) },
    DatePicker,
    camera,
    files,
    documents,
    notifications: alerts.notifications,
    map: createMap(() => online.get() && !mapFails.get()),
    passkeys,
    shareText: text => Promise.resolve(void sharedTexts.push(text)),
  };

  const controls = {
    setOnline: online.set,
    isOnline: online.get,
    setStorageFull: storageFull.set,
    setMapFails: mapFails.set,
    setPosition,
    setNextDatePick,
    crashes,
    sharedTexts,
    ...systemControls,
    ...cameraControls,
    ...fileControls,
    ...documentControls,
    ...alerts.controls,
    ...passkeyControls,
  };

  return { device, controls };
}
