import { isPoorFix, type Fix } from '@rotalight/core/attendance/fence';
import type { Location } from '../../device/types';

export type Whereabouts = Fix | 'denied' | 'noFix';

/** Asks for permission, and tries once more after a poor fix. */
export async function locate(location: Location): Promise<Whereabouts> {
  if (!(await location.requestPermission())) return 'denied';

  const first = await location.getFix();
  if (!first) return 'noFix';
  if (!isPoorFix(first)) return first;

  const second = await location.getFix();
  return second && second.accuracyM < first.accuracyM ? second : first;
}
