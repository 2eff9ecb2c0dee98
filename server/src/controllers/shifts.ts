import { idParams } from '@rotalight/core/api/fields';
import { pageOf } from '@rotalight/core/api/paging';
import {
  newShiftSchema,
  shiftDetailSchema,
  shiftQuerySchema,
  shiftSchema,
} from '@rotalight/core/shifts/schemas';
import { acceptShift } from '../services/shifts/acceptShift';
import { createShift } from '../services/shifts/createShift';
import { listShifts } from '../services/shifts/listShifts';
import { readShift } from '../services/shifts/readShift';
import { controller } from './controller';

export const list = controller({
  summary: 'Open shifts, or one’s own with their details, by start',
  query: shiftQuerySchema,
  answer: pageOf(shiftDetailSchema.or(shiftSchema)),
  handle: (context, { query }) => listShifts(context, query),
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

export const create = controller({
  summary: 'Add a shift, open or assigned. It may lie in the past.',
  body: newShiftSchema,
  answer: shiftSchema,
  handle: (context, { body }) => createShift(context, body),
});
