import { idParams } from '@rotalight/core/api/fields';
import { pageOf, pageQuery } from '@rotalight/core/api/paging';
import {
  addedBlockSchema,
  blockDayParams,
  blockSchema,
  blockTermsSchema,
  newBlockSchema,
  occurrenceQuerySchema,
  occurrenceSchema,
} from '@rotalight/core/availability/schemas';
import { addBlock } from '../services/availability/addBlock';
import { changeBlock } from '../services/availability/changeBlock';
import { removeDay, replaceDay } from '../services/availability/changeDay';
import { listOccurrences } from '../services/availability/listOccurrences';
import { deleteBlock, selectBlockPage } from '../services/availability/queries';
import { notFound } from '../services/refusals';
import { controller } from './controller';

export const list = controller({
  summary: 'Each occurrence of one’s blocks on these dates, by start',
  query: occurrenceQuerySchema,
  answer: pageOf(occurrenceSchema),
  handle: (context, { query }) => listOccurrences(context, query),
});

export const listBlocks = controller({
  summary: 'One’s blocks as they were set, by first date',
  query: pageQuery,
  answer: pageOf(blockSchema),
  handle: ({ db, caller }, { query }) =>
    selectBlockPage(db, caller.userId, query),
});

export const add = controller({
  summary:
    'Add a block. Its rule takes FREQ (DAILY, WEEKLY or MONTHLY), INTERVAL, COUNT or UNTIL, WKST, and BYDAY when weekly.',
  body: newBlockSchema,
  answer: addedBlockSchema,
  handle: ({ db, caller }, { body }) => addBlock(db, caller.userId, body),
});

export const change = controller({
  summary: 'Change a block, with all its repeats',
  params: idParams,
  body: blockTermsSchema,
  answer: blockSchema,
  handle: (context, { params, body }) => changeBlock(context, params.id, body),
});

export const remove = controller({
  summary: 'Remove a block, with all its repeats',
  params: idParams,
  async handle({ db, caller }, { params }) {
    const removed = await deleteBlock(db, caller.userId, params.id);
    if (removed === 0) throw notFound('block');
  },
});

export const changeOneDay = controller({
  summary: 'Replace one day of a repeat with a new block',
  params: blockDayParams,
  body: newBlockSchema,
  answer: addedBlockSchema,
  handle: (context, { params, body }) => replaceDay(context, params, body),
});

export const removeOneDay = controller({
  summary: 'Leave one day out of a repeat',
  params: blockDayParams,
  answer: blockSchema,
  handle: (context, { params }) => removeDay(context, params),
});
