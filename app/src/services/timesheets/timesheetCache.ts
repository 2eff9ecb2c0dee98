import type {
  Timesheet,
  UnsignedShift,
} from '@rotalight/core/timesheets/schemas';
import type { QueryClient } from '@tanstack/react-query';
import { putFirst } from '../pagedCache';

export const timesheetKeys = {
  all: ['timesheets'],
  sent: ['timesheets', 'sent'],
  unsigned: ['timesheets', 'unsigned'],
  ofShift: (shiftId: string) => ['timesheets', 'ofShift', shiftId],
};

/** Shows a timesheet at once, then fetches the lists that it has changed. */
export async function cacheTimesheet(
  queryClient: QueryClient,
  timesheet: Timesheet,
) {
  const { shiftId } = timesheet;
  // A fetch that began before it was stored would bring its draft back.
  await queryClient.cancelQueries({ queryKey: timesheetKeys.all });

  putFirst(
    queryClient,
    timesheetKeys.sent,
    timesheet,
    other => other.shiftId === shiftId,
  );
  queryClient.setQueryData<UnsignedShift[]>(timesheetKeys.unsigned, list =>
    list?.filter(({ shift }) => shift.id !== shiftId),
  );
  void queryClient.invalidateQueries({ queryKey: timesheetKeys.all });
}
