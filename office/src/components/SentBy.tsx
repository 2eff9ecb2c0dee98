import { Stack, Text } from '@mantine/core';
import type { Expense } from '@rotalight/core/expenses/schemas';
import type { Report } from '@rotalight/core/reports/schemas';
import { fullName } from '@rotalight/core/staff/user';
import { useFormat } from '../hooks/useAgency';
import { ShiftLines } from './ShiftLines';

/** Who sent a claim or a report, when, and about which shift. */
export function SentBy({ record }: { record: Expense | Report }) {
  const format = useFormat();
  const { worker, submittedAt, isClockWrong, shift } = record;
  return (
    <Stack gap="xs">
      <Text size="sm" c="dimmed">
        From {fullName(worker)}, {format.moment(submittedAt)}
        {isClockWrong && ' (corrected, as the phone’s clock was wrong)'}
      </Text>
      {shift && <ShiftLines shift={shift} />}
    </Stack>
  );
}
