import type { Format } from '@rotalight/core/format/createFormat';
import type { Period } from '@rotalight/core/time/dates';

type Summarised = Period & {
  role: string;
  site: { name: string; timeZone: string };
};

export function summariseShift(shift: Summarised) {
  const { name, timeZone } = shift.site;
  return (format: Format) =>
    `${shift.role}, ${name}, ${format.day(shift.startAt, 'short', timeZone)} ${format.times(shift, timeZone)}`;
}
