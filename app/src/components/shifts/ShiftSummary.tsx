import type { Shift } from '@rotalight/core/shifts/schemas';
import { wallClock } from '@rotalight/core/time/zone';
import type { ReactNode } from 'react';
import { useFormat } from '../../hooks/useAgency';
import { DateTile } from '../ui/DateTile';
import { Summary } from '../ui/Summary';
import { Text } from '../ui/Text';

const NO_BREAK_SPACE = '\u00a0';

type Props = {
  shift: Pick<Shift, 'role' | 'startAt' | 'endAt'> & {
    site: Pick<Shift['site'], 'name' | 'timeZone'>;
  };
  /** How far away the site is, in words. */
  distance?: string;
  aside?: ReactNode;
};

/** What, where and when, in the site's time. */
export function ShiftSummary({ shift, distance, aside }: Props) {
  const format = useFormat();
  const { name, timeZone } = shift.site;
  const unbroken = distance?.replaceAll(' ', NO_BREAK_SPACE);
  return (
    <Summary
      leading={<DateTile date={wallClock(shift.startAt, timeZone).date} />}
      title={shift.role}
      detail={unbroken ? `${name} · ${unbroken}` : name}
      aside={aside}
    >
      <Text variant="small">{format.times(shift, timeZone)}</Text>
    </Summary>
  );
}
