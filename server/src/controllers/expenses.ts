import { idParams } from '@rotalight/core/api/fields';
import { pageOf, pageQuery } from '@rotalight/core/api/paging';
import { reviewSchema } from '@rotalight/core/api/review';
import {
  expenseQuerySchema,
  expenseSchema,
  newExpenseSchema,
} from '@rotalight/core/expenses/schemas';
import {
  selectExpenses,
  selectOwnExpense,
  selectOwnExpenses,
} from '../services/expenses/queries';
import { reviewExpense } from '../services/expenses/reviewExpense';
import { submitExpense } from '../services/expenses/submitExpense';
import { orNotFound } from '../services/refusals';
import { controller } from './controller';

export const submit = controller({
  summary: 'Claim an expense. A repeated id returns the first claim.',
  body: newExpenseSchema,
  answer: expenseSchema,
  handle: (context, { body }) => submitExpense(context, body),
});

export const listOwn = controller({
  summary: 'One’s own expense claims, newest first',
  query: pageQuery,
  answer: pageOf(expenseSchema),
  handle: ({ db, caller }, { query }) =>
    selectOwnExpenses(db, caller.userId, query),
});

export const read = controller({
  summary: 'One of one’s own expense claims',
  params: idParams,
  answer: expenseSchema,
  handle: ({ db, caller }, { params }) =>
    orNotFound('expense claim', selectOwnExpense(db, caller.userId, params.id)),
});

export const list = controller({
  summary: 'The agency’s expense claims of one status, oldest first',
  query: expenseQuerySchema,
  answer: pageOf(expenseSchema),
  handle: ({ db, caller }, { query }) =>
    selectExpenses(db, caller.agencyId, query),
});

export const review = controller({
  summary: 'Approve an expense claim, or reject it with a reason',
  params: idParams,
  body: reviewSchema,
  answer: expenseSchema,
  handle: (context, { params, body }) =>
    reviewExpense(context, params.id, body),
});
