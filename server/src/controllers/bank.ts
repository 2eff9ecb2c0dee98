import { idParams } from '@rotalight/core/api/fields';
import { pageOf, pageQuery } from '@rotalight/core/api/paging';
import { reviewSchema } from '@rotalight/core/api/review';
import {
  bankAccountsSchema,
  bankChangeSchema,
  bankChangeToReviewSchema,
  bankDetailsSchema,
  fullNumberSchema,
} from '@rotalight/core/bank/schemas';
import { changeBankDetails } from '../services/bank/changeBankDetails';
import {
  selectBankAccounts,
  selectPendingChanges,
} from '../services/bank/queries';
import { revealNumber } from '../services/bank/revealNumber';
import { reviewBankChange } from '../services/bank/reviewBankChange';
import { requireWorker } from '../services/staff/requireWorker';
import { controller } from './controller';

export const readOwn = controller({
  summary: 'Read your bank details, and any change to them',
  answer: bankAccountsSchema,
  handle: ({ db, caller }) => selectBankAccounts(db, caller.userId),
});

export const changeOwn = controller({
  summary:
    'Ask to change your bank details. It needs a sign-in from the last 5 minutes.',
  body: bankChangeSchema,
  answer: bankDetailsSchema,
  handle: (context, { body }) => changeBankDetails(context, body),
});

export const readForWorker = controller({
  summary: 'Read a worker’s bank details, and any change to them',
  params: idParams,
  answer: bankAccountsSchema,
  async handle(context, { params }) {
    await requireWorker(context, params.id);
    return selectBankAccounts(context.db, params.id);
  },
});

export const listPending = controller({
  summary: 'List the bank changes that wait for a decision, oldest first',
  query: pageQuery,
  answer: pageOf(bankChangeToReviewSchema),
  handle: ({ db, caller }, { query }) =>
    selectPendingChanges(db, caller.agencyId, query),
});

export const review = controller({
  summary: 'Confirm or reject a bank change',
  params: idParams,
  body: reviewSchema,
  answer: bankDetailsSchema,
  handle: (context, { params, body }) =>
    reviewBankChange(context, params.id, body),
});

export const reveal = controller({
  summary: 'Show a full account number. Every look is recorded.',
  params: idParams,
  answer: fullNumberSchema,
  handle: (context, { params }) => revealNumber(context, params.id),
});
