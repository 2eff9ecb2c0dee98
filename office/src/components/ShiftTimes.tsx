import { Box } from '@mantine/core';
import { useFormat } from '../hooks/useAgency';
import type { ShiftOutline } from './ShiftLines';
import { TwoLines } from './TwoLines';

/** A shift's day, over its hours. */
export function ShiftTimes({ shift }: { shift: ShiftOutline }) {
  const format = useFormat();
  const { timeZone } = shift.site;
  return (
    <Box miw={88}>
      <TwoLines
        main={format.day(shift.startAt, 'short', timeZone)}
        detail={format.times(shift, timeZone)}
      />
    </Box>
  );
}
