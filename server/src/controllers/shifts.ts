import { idParams } from '@rotalight/core/api/fields';
import { pageOf } from '@rotalight/core/api/paging';
import {
  filterChoicesSchema,
  shiftDetailSchema,
  shiftQuerySchema,
  shiftSchema,
} from '@rotalight/core/shifts/schemas';
import { acceptShift } from '../services/shifts/acceptShift';
import { listShifts } from '../services/shifts/listShifts';
import { readShift } from '../services/shifts/readShift';
import { selectFilterChoices } from '../services/shifts/workerQueries';
import { controller } from './controller';

export const list = controller({
  summary: 'Open shifts, or one’s own or declined ones in detail, by start',
  query: shiftQuerySchema,
  answer: pageOf(shiftDetailSchema.or(shiftSchema)),
  handle: (context, { query }) => listShifts(context, query),
});

export const listFilters = controller({
  summary: 'The roles and hourly rates of the open shifts',
  answer: filterChoicesSchema,
  handle: ({ db, clock, caller }) =>
    selectFilterChoices(db, caller.agencyId, clock.now()),
});

export const read = controller({
  summary: 'A shift with its checkpoints and one’s attendance',
  params: idParams,
  answer: shiftDetailSchema,
  handle: (context, { params }) => readShift(context, params.id),
});

export const accept = controller({
  summary: 'Take an open shift, or request one that needs approval',
  params: idParams,
  answer: shiftDetailSchema,
  handle: (context, { params }) => acceptShift(context, params.id),
});
