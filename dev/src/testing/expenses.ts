import type { Expense, NewExpense } from '@rotalight/core/expenses/schemas';
import { aWrite } from './builders';
import { recordFrom, type Client } from './client';
import { aFile } from './files';

/** The body of a claim for a 25.40 train fare, with its receipt uploaded. */
export async function aClaim(worker: Client, details?: Partial<NewExpense>) {
  return aWrite({
    date: '2027-02-26',
    category: 'travel',
    amount: '25.40',
    currency: 'GBP',
    description: 'Train to the site',
    receiptFileId: details?.receiptFileId ?? (await aFile(worker)).id,
    ...details,
  });
}

export async function anExpense(worker: Client, details?: Partial<NewExpense>) {
  return recordFrom<Expense>(
    worker.post('/expenses', await aClaim(worker, details)),
  );
}
