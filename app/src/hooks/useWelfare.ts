import type { WelfareCheck } from '@rotalight/core/safety/schemas';
import { HOUR_MS } from '@rotalight/core/time/dates';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { helpProgress } from '../services/safety/helpProgress';
import {
  countDue,
  unansweredChecks,
} from '../services/safety/unansweredChecks';
import { welfareKey } from '../services/safety/welfareCache';
import { useAccount } from './useAccount';
import { useFromClock, useNow } from './useNow';
import { useOutbox } from './useOutbox';
import { useMyShifts } from './useShifts';

export type Welfare = ReturnType<typeof useWelfare>;

/** The worker's checks and calls for help, worked out on the phone. */
export function useWelfare() {
  const { api } = useAccount();
  const shifts = useMyShifts().data;
  const { data: stored, isFetched } = useQuery({
    queryKey: welfareKey,
    queryFn: () => api.getAll<WelfareCheck>('/welfare'),
  });
  const writes = useOutbox();
  const thisHour = useNow(HOUR_MS);

  const unanswered = useMemo(
    () => unansweredChecks(shifts ?? [], stored ?? [], writes, thisHour),
    [shifts, stored, writes, thisHour],
  );
  const dueCount = useFromClock(now => countDue(unanswered, now));

  return {
    /** Null until the phone knows the worker's shifts. */
    unanswered: shifts ? unanswered : null,
    // Just after a sign-in, the phone has yet to hear what was answered before.
    due: isFetched ? unanswered.slice(0, dueCount) : [],
    help: helpProgress(stored ?? [], writes, thisHour),
  };
}
