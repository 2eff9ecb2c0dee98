import { idParams } from '@rotalight/core/api/fields';
import { pageOf } from '@rotalight/core/api/paging';
import {
  answerParams,
  answerSchema,
  freshPositionSchema,
  welfareCheckSchema,
  welfareQuerySchema,
} from '@rotalight/core/safety/schemas';
import { addPosition } from '../services/welfare/addPosition';
import { answerOk } from '../services/welfare/answerOk';
import { callForHelp } from '../services/welfare/callForHelp';
import { listChecks } from '../services/welfare/listChecks';
import { controller } from './controller';

export const list = controller({
  summary:
    'The checks that have fallen due on a shift, or in the last two days',
  query: welfareQuerySchema,
  answer: pageOf(welfareCheckSchema),
  handle: (context, { query }) => listChecks(context, query),
});

export const respond = controller({
  summary: 'Answer a check. Help is never refused, whatever its id or fields.',
  params: answerParams,
  body: answerSchema,
  answer: welfareCheckSchema,
  handle: (context, { params, body }) =>
    body.response === 'help'
      ? callForHelp(context, params.id, body)
      : answerOk(context, params.id, body),
});

export const locate = controller({
  summary: 'Follow a call for help with a fresh position',
  params: idParams,
  body: freshPositionSchema,
  answer: welfareCheckSchema,
  handle: (context, { params, body }) => addPosition(context, params.id, body),
});
