import { Text } from '@mantine/core';
import type { Expense } from '@rotalight/core/expenses/schemas';
import type { Report } from '@rotalight/core/reports/schemas';
import { fullName } from '@rotalight/core/staff/user';
import { useFormat } from '../hooks/useAgency';

/** Who sent a claim or a report, when, and about which shift. */
export function SentBy({ record }: { record: Expense | Report }) {
  const format = useFormat();
  const { worker, submittedAt, isClockWrong, shift } = record;
  return (
    <div>
      <Text size="sm" c="dimmed">
        From {fullName(worker)}, {format.day(submittedAt, 'medium')}{' '}
        {format.time(submittedAt)}
        {isClockWrong && ' (corrected, as the phone’s clock was wrong)'}
      </Text>
      {shift && (
        <Text size="sm" c="dimmed">
          Shift: {shift.role}, {shift.site.name},{' '}
          {format.day(shift.startAt, 'short', shift.site.timeZone)}{' '}
          {format.times(shift, shift.site.timeZone)}
        </Text>
      )}
    </div>
  );
}
