import type { System } from '@rotalight/app/device/types';
import { createCell } from '../common/cell';

export function createSystem() {
  const foreground = createCell(true);
  const timeZone = createCell('Europe/London');
  const stoppedAt = createCell<string | null>(null);
  const openedUrls: string[] = [];

  function openUrl(url: string) {
    openedUrls.push(url);
    return Promise.resolve();
  }

  const system: System = {
    now: () => new Date(stoppedAt.get() ?? Date.now()),
    timeZone: timeZone.get,
    watchForeground: foreground.subscribe,
    openUrl,
    openSettings: () => openUrl('app-settings:'),
  };

  const controls = {
    /** Stops the phone's clock at an ISO instant. */
    setTime: stoppedAt.set,
    setTimeZone: timeZone.set,
    setForeground: foreground.set,
    /** The app's page in the phone's settings shows as `app-settings:`. */
    openedUrls,
  };

  return { system, controls, watchClock: stoppedAt.subscribe };
}
