import type { NewInvoice } from '@rotalight/core/pay/invoices';
import { describePeriod } from '@rotalight/core/pay/period';
import type { CallerContext } from '../../context';
import { insertRecipients } from '../files/queries';
import { storeBytes } from '../files/storeBytes';
import { notify } from '../notifications/notify';
import { lockUnpaidWork } from '../pay/unpaidWork';
import { draftInvoice } from './draftInvoice';
import { insertInvoice } from './queries';
import { renderInvoice } from './renderInvoice';
import { wordInvoice } from './wordInvoice';

export function issueInvoice(context: CallerContext, request: NewInvoice) {
  const { db, clock, caller } = context;
  const { userId } = request;

  return db.transaction(async tx => {
    await lockUnpaidWork(tx, caller.agencyId);
    const draft = await draftInvoice(tx, caller.agencyId, request, clock.now());

    const pdf = await renderInvoice(wordInvoice(draft));
    const file = await storeBytes(context, tx, pdf);
    await insertRecipients(tx, [{ fileId: file.id, userId }]);

    const invoice = await insertInvoice(tx, draft, file.id);
    await notify(context, tx, [
      {
        kind: 'invoice_issued',
        userId,
        recordId: invoice.id,
        summarise: format =>
          `${draft.number}, ${describePeriod(format, draft)}`,
      },
    ]);
    return invoice;
  });
}
