import { idParams } from '@rotalight/core/api/fields';
import { pageOf } from '@rotalight/core/api/paging';
import {
  attendanceSchema,
  checkInSchema,
  checkOutSchema,
  scanSchema,
} from '@rotalight/core/attendance/schemas';
import {
  todayQuerySchema,
  todaySchema,
  todayShiftSchema,
} from '@rotalight/core/attendance/today';
import { noteSchema } from '@rotalight/core/safety/alerts';
import { checkIn } from '../services/attendance/checkIn';
import { checkOut, checkWorkerOut } from '../services/attendance/checkOut';
import { scanCheckpoint } from '../services/attendance/scanCheckpoint';
import {
  selectToday,
  selectTodayShifts,
} from '../services/attendance/todayQueries';
import { controller } from './controller';

export const arrive = controller({
  summary: 'Check in. A second check-in returns the first, unchanged.',
  body: checkInSchema,
  answer: attendanceSchema,
  handle: (context, { body }) => checkIn(context, body),
});

export const leave = controller({
  summary: 'Check out. A second check-out changes nothing.',
  body: checkOutSchema,
  answer: attendanceSchema,
  handle: (context, { body }) => checkOut(context, body),
});

export const scan = controller({
  summary: 'Record a scan of one of the site’s checkpoints',
  body: scanSchema,
  answer: attendanceSchema,
  handle: (context, { body }) => scanCheckpoint(context, body),
});

export const end = controller({
  summary: 'Check a worker out, which ends their welfare checks',
  params: idParams,
  body: noteSchema,
  answer: attendanceSchema,
  handle: (context, { params, body }) =>
    checkWorkerOut(context, params.id, body.note),
});

export const today = controller({
  summary: 'Today’s counts, and what lone workers are missing',
  answer: todaySchema,
  handle: ({ db, caller, clock }) =>
    selectToday(db, caller.agencyId, clock.now()),
});

export const listToday = controller({
  summary: 'Who is on shift, late or flagged, or which shifts are unfilled',
  query: todayQuerySchema,
  answer: pageOf(todayShiftSchema),
  handle: ({ db, caller, clock }, { query }) =>
    selectTodayShifts(db, caller.agencyId, query, clock.now()),
});
