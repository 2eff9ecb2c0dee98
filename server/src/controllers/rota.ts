import { idParams } from '@rotalight/core/api/fields';
import { pageOf, searchQuery } from '@rotalight/core/api/paging';
import {
  assignmentSchema,
  cancellationSchema,
  candidateSchema,
  rotaDaySchema,
  rotaDaysQuerySchema,
  rotaQuerySchema,
  rotaShiftSchema,
} from '@rotalight/core/shifts/rota';
import {
  newShiftSchema,
  shiftChangeSchema,
} from '@rotalight/core/shifts/schemas';
import { shiftSeriesSchema } from '@rotalight/core/shifts/series';
import { z } from 'zod';
import { assignShift } from '../services/shifts/assignShift';
import { cancelShift } from '../services/shifts/cancelShift';
import { changeShift } from '../services/shifts/changeShift';
import { createSeries } from '../services/shifts/createSeries';
import { createShift } from '../services/shifts/createShifts';
import { listCandidates } from '../services/shifts/listCandidates';
import { selectRota, selectRotaDays } from '../services/shifts/rotaQueries';
import { controller } from './controller';

export const list = controller({
  summary: 'The agency’s shifts with their holders, by start',
  query: rotaQuerySchema,
  answer: pageOf(rotaShiftSchema),
  handle: ({ db, caller }, { query }) => selectRota(db, caller.agencyId, query),
});

export const listDays = controller({
  summary: 'How many shifts start on each day, and how many are unfilled',
  query: rotaDaysQuerySchema,
  answer: pageOf(rotaDaySchema),
  handle: ({ db, caller }, { query }) =>
    selectRotaDays(db, caller.agencyId, query),
});

export const create = controller({
  summary: 'Add a shift, open or assigned. It may lie in the past.',
  body: newShiftSchema,
  answer: rotaShiftSchema,
  handle: (context, { body }) => createShift(context, body),
});

export const createMany = controller({
  summary: 'Add open shifts on some days of each week, in the site’s time',
  body: shiftSeriesSchema,
  answer: z.object({ created: z.int() }),
  handle: (context, { body }) => createSeries(context, body),
});

export const change = controller({
  summary: 'Change a shift’s terms, and tell its holder',
  params: idParams,
  body: shiftChangeSchema,
  answer: rotaShiftSchema,
  handle: (context, { params, body }) => changeShift(context, params.id, body),
});

export const candidates = controller({
  summary: 'The active staff by name, and whether each is free for a shift',
  params: idParams,
  query: searchQuery,
  answer: pageOf(candidateSchema),
  handle: (context, { params, query }) =>
    listCandidates(context, params.id, query),
});

export const assign = controller({
  summary: 'Give a shift to a worker, or open it again',
  params: idParams,
  body: assignmentSchema,
  answer: rotaShiftSchema,
  handle: (context, { params, body }) =>
    assignShift(context, params.id, body.assigneeId),
});

export const cancel = controller({
  summary: 'Cancel a shift, and tell its holder',
  params: idParams,
  body: cancellationSchema,
  answer: rotaShiftSchema,
  handle: (context, { params, body }) => cancelShift(context, params.id, body),
});
