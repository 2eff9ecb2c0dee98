import { idParams } from '@rotalight/core/api/fields';
import { pageOf } from '@rotalight/core/api/paging';
import { reviewSchema } from '@rotalight/core/api/review';
import {
  releaseSchema,
  requestQuerySchema,
  shiftRequestSchema,
} from '@rotalight/core/shifts/requests';
import { pendingRequestSchema } from '@rotalight/core/shifts/rota';
import { shiftDetailSchema } from '@rotalight/core/shifts/schemas';
import { askForRelease } from '../services/requests/askForRelease';
import { cancelRequest } from '../services/requests/cancelRequest';
import { selectPendingRequests } from '../services/requests/queries';
import { reviewRequest } from '../services/requests/reviewRequest';
import { controller } from './controller';

export const release = controller({
  summary: 'Ask to be released from an assigned shift',
  params: idParams,
  body: releaseSchema,
  answer: shiftDetailSchema,
  handle: (context, { params, body }) =>
    askForRelease(context, params.id, body),
});

export const cancel = controller({
  summary: 'Take back a request for a shift, or for a release',
  params: idParams,
  answer: shiftRequestSchema,
  handle: (context, { params }) => cancelRequest(context, params.id),
});

export const list = controller({
  summary: 'The requests of one kind that wait for a decision, oldest first',
  query: requestQuerySchema,
  answer: pageOf(pendingRequestSchema),
  handle: ({ db, caller }, { query }) =>
    selectPendingRequests(db, caller.agencyId, query),
});

export const review = controller({
  summary: 'Approve or decline a request for a shift, or for a release',
  params: idParams,
  body: reviewSchema,
  answer: shiftRequestSchema,
  handle: (context, { params, body }) =>
    reviewRequest(context, params.id, body),
});
