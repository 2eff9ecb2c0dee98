import type {
  NewTimesheet,
  Timesheet,
} from '@rotalight/core/timesheets/schemas';
import type { WriteKind } from '../outbox/WriteKind';
import { cacheTimesheet } from './timesheetCache';

const timesheet: WriteKind<NewTimesheet> = {
  lane: 'paperwork',
  label: 'timesheet',
  async send({ api, queryClient }, body) {
    const stored = await api.post<Timesheet>('/timesheets', body);
    await cacheTimesheet(queryClient, stored);
  },
};

export const timesheetWrites = { timesheet };
