import type {
  Timesheet,
  UnsignedShift,
} from '@rotalight/core/timesheets/schemas';
import type { QueryClient } from '@tanstack/react-query';
import { changePages } from '../pagedCache';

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

  changePages<Timesheet>(queryClient, timesheetKeys.sent, (page, isFirst) => {
    const others = page.filter(other => other.shiftId !== shiftId);
    return isFirst ? [timesheet, ...others] : others;
  });
  queryClient.setQueryData<UnsignedShift[]>(timesheetKeys.unsigned, list =>
    list?.filter(({ shift }) => shift.id !== shiftId),
  );
  void queryClient.invalidateQueries({ queryKey: timesheetKeys.all });
}
