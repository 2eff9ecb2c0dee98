import type { Page } from '@rotalight/core/api/paging';
import type {
  SignedWork,
  Timesheet,
  UnsignedShift,
} from '@rotalight/core/timesheets/schemas';
import { useQuery } from '@tanstack/react-query';
import type { Query } from '../components/ui/Loaded';
import {
  gatherEntries,
  isToSign,
  type Entry,
} from '../services/timesheets/entries';
import { timesheetKeys } from '../services/timesheets/timesheetCache';
import { useAccount } from './useAccount';
import { useNow } from './useNow';
import { useWrites } from './useOutbox';
import { usePagedQuery } from './usePagedQuery';
import { useMyShifts, useShift } from './useShifts';

export function useTimesheets() {
  const { api } = useAccount();
  const now = useNow();
  const writes = useWrites('timesheet');
  const myShifts = useMyShifts();
  const sent = usePagedQuery<Timesheet>(timesheetKeys.sent, '/timesheets');
  const unsigned = useQuery({
    queryKey: timesheetKeys.unsigned,
    queryFn: () => api.getAll<UnsignedShift>('/timesheets/unsigned'),
  });

  const sources = {
    sent: sent.data ?? [],
    hasEarlierSent: sent.hasNextPage,
    unsigned: unsigned.data ?? [],
    myShifts: myShifts.data ?? [],
    writes,
  };
  const entries = gatherEntries(sources, now);
  const error = sent.error ?? unsigned.error;
  const isComplete = sent.data && unsigned.data;
  // When the lists can't be fetched, the shifts on the phone can still be signed.
  const isAllThereIs =
    sent.isFetched && unsigned.isFetched && entries.length > 0;

  return {
    data: isComplete || isAllThereIs ? entries : undefined,
    error,
    refetch: () => Promise.all([sent.refetch(), unsigned.refetch()]),
    hasNextPage: sent.hasNextPage,
    isFetchingNextPage: sent.isFetchingNextPage,
    fetchNextPage: sent.fetchNextPage,
  };
}

export function useUnsignedCount(): number {
  const now = useNow();
  const { data: entries = [] } = useTimesheets();
  return entries.filter(entry => isToSign(entry, now)).length;
}

/** One shift's entry, however old. Its data is null until the shift begins. */
export function useTimesheet(shiftId: string): Query<Entry | null> {
  const { api } = useAccount();
  const shift = useShift(shiftId).data;
  const timesheets = useTimesheets();
  const listed = timesheets.data?.find(entry => entry.id === shiftId);

  const fetched = useQuery({
    queryKey: timesheetKeys.ofShift(shiftId),
    queryFn: () => api.get<Page<Timesheet>>('/timesheets', { shiftId }),
    select: ({ items: [timesheet] }) =>
      timesheet
        ? { id: shiftId, shift: timesheet.shift, timesheet, write: null }
        : null,
    enabled: timesheets.data !== undefined && !listed,
  });

  if (timesheets.data && !listed) return fetched;
  // The shift's own record is the first to hear of a check-out.
  const data = listed && { ...listed, shift: shift ?? listed.shift };
  return { ...timesheets, data };
}

/** Queues a timesheet, in place of any for its shift that was refused. */
export function useSignTimesheet(shiftId: string) {
  const { outbox } = useAccount();
  const refused = useWrites('timesheet').filter(
    write => write.refusal && write.body.shiftId === shiftId,
  );
  return async (work: SignedWork) => {
    await outbox.add('timesheet', { shiftId, ...work });
    await Promise.all(refused.map(outbox.discard));
  };
}
