import { idParams } from '@rotalight/core/api/fields';
import { pageOf, pageQuery } from '@rotalight/core/api/paging';
import { reviewSchema } from '@rotalight/core/api/review';
import {
  documentSchema,
  documentToReviewSchema,
  expiringSchema,
  newDocumentSchema,
} from '@rotalight/core/documents/schemas';
import { addDocument } from '../services/documents/addDocument';
import {
  listDocumentsOf,
  listPendingDocuments,
} from '../services/documents/listDocuments';
import { listExpiring } from '../services/documents/listExpiring';
import { reviewDocument } from '../services/documents/reviewDocument';
import { requireWorker } from '../services/staff/requireWorker';
import { controller } from './controller';

export const listOwn = controller({
  summary: 'List your right-to-work documents, newest first',
  query: pageQuery,
  answer: pageOf(documentSchema),
  handle: (context, { query }) =>
    listDocumentsOf(context, context.caller.userId, query),
});

export const add = controller({
  summary: 'Send a right-to-work document to be checked',
  body: newDocumentSchema,
  answer: documentSchema,
  handle: (context, { body }) => addDocument(context, body),
});

export const listForWorker = controller({
  summary: 'List a worker’s right-to-work documents, newest first',
  params: idParams,
  query: pageQuery,
  answer: pageOf(documentSchema),
  async handle(context, { params, query }) {
    await requireWorker(context, params.id);
    return listDocumentsOf(context, params.id, query);
  },
});

export const listPending = controller({
  summary: 'List the documents that wait for a decision, oldest first',
  query: pageQuery,
  answer: pageOf(documentToReviewSchema),
  handle: (context, { query }) => listPendingDocuments(context, query),
});

export const review = controller({
  summary: 'Verify or reject a document',
  params: idParams,
  body: reviewSchema,
  answer: documentSchema,
  handle: (context, { params, body }) =>
    reviewDocument(context, params.id, body),
});

export const expiring = controller({
  summary:
    'List the documents and qualifications that have lapsed, or will within 30 days',
  query: pageQuery,
  answer: pageOf(expiringSchema),
  handle: (context, { query }) => listExpiring(context, query),
});
