import type { Site } from '@rotalight/core/sites/schemas';
import type { Period } from '@rotalight/core/time/dates';
import { useFormat } from '../hooks/useAgency';
import { TwoLines } from './TwoLines';

export type ShiftOutline = Period & {
  id: string;
  role: string;
  site: Pick<Site, 'name' | 'timeZone'>;
};

/** What and where a shift is, over when it is. */
export function ShiftLines({ shift }: { shift: ShiftOutline }) {
  const format = useFormat();
  const { name, timeZone } = shift.site;
  return (
    <TwoLines
      main={`${shift.role}, ${name}`}
      detail={`${format.day(shift.startAt, 'short', timeZone)}, ${format.times(shift, timeZone)}`}
    />
  );
}
