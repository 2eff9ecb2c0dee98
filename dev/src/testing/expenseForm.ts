import type { Page } from '@rotalight/core/api/paging';
import type { Expense } from '@rotalight/core/expenses/schemas';
import type { SampleFile } from '../standIns/sampleFiles';
import { attach } from './attachments';
import { anAgency, aWorker } from './builders';
import { recordFrom } from './client';
import { openFromMenu, tap, typeInto } from './gestures';
import { aPhoneOf } from './phone';
import type { TestServer } from './TestServer';

/** A new worker, with a blank expense form open on their phone. */
export async function anOpenExpenseForm(server: TestServer) {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const phone = await aPhoneOf(server, worker);
  await openFromMenu('Expenses');
  await tap('New expense');

  return {
    agency,
    worker,
    phone,
    fillIn: async (receipt?: SampleFile) => {
      await attach(phone, receipt);
      await typeInto('Amount', '25.40');
      await tap('Category');
      await tap('Travel');
      await typeInto('Description', 'Train to the site');
    },
    storedClaims: async () =>
      (await recordFrom<Page<Expense>>(worker.get('/expenses'))).items,
  };
}
