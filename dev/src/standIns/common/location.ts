import type { Location } from '@rotalight/app/device/types';
import type { Fix } from '@rotalight/core/attendance/fence';

/** One fix, successive fixes whose last repeats, no permission, or no fix. */
export type Whereabouts = Fix | Fix[] | 'denied' | null;

export function createLocation() {
  let isDenied = false;
  let fixes: Fix[] = [];

  const location: Location = {
    requestPermission: () => Promise.resolve(!isDenied),
    getFix() {
      const fix = fixes.length > 1 ? fixes.shift() : fixes[0];
      return Promise.resolve(fix ?? null);
    },
  };

  function setPosition(position: Whereabouts) {
    isDenied = position === 'denied';
    fixes = position === 'denied' || position === null ? [] : [position].flat();
  }

  return { location, setPosition };
}
