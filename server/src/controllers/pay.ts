import { idParams } from '@rotalight/core/api/fields';
import { pageOf, pageQuery } from '@rotalight/core/api/paging';
import { importResultSchema } from '@rotalight/core/imports/schemas';
import {
  invoiceDueSchema,
  newInvoiceSchema,
} from '@rotalight/core/pay/invoices';
import { payRunPreviewSchema } from '@rotalight/core/pay/payRuns';
import { payQuerySchema, payRecordSchema } from '@rotalight/core/pay/schemas';
import { receiveCsv } from '../middleware/csvBody';
import { issueInvoice } from '../services/invoices/issueInvoice';
import { listInvoicesDue } from '../services/invoices/listInvoicesDue';
import { selectAgencyPay, selectOwnPay } from '../services/pay/queries';
import { addPayRun } from '../services/payslips/addPayRun';
import { previewPayRun } from '../services/payslips/previewPayRun';
import { deletePayslip } from '../services/payslips/queries';
import { notFound } from '../services/refusals';
import { controller } from './controller';

export const listOwn = controller({
  summary: 'One’s payslips and invoices, latest period first',
  query: pageQuery,
  answer: pageOf(payRecordSchema),
  handle: ({ db, caller }, { query }) => selectOwnPay(db, caller.userId, query),
});

export const listForAgency = controller({
  summary: 'The agency’s payslips or invoices, newest first',
  query: payQuerySchema,
  answer: pageOf(payRecordSchema),
  handle: ({ db, caller }, { query }) =>
    selectAgencyPay(db, caller.agencyId, query),
});

export const listDue = controller({
  summary: 'Subcontractors with approved timesheets left to invoice, by name',
  query: pageQuery,
  answer: pageOf(invoiceDueSchema),
  handle: (context, { query }) => listInvoicesDue(context, query),
});

export const issue = controller({
  summary:
    'Issue a subcontractor’s self-billing invoice for a period’s approved timesheets',
  body: newInvoiceSchema,
  answer: payRecordSchema,
  handle: (context, { body }) => issueInvoice(context, body),
});

export const previewRun = controller({
  summary:
    'Check a pay run’s CSV: `email, period start, period end, gross, deductions, net, file`',
  takes: 'text/csv',
  answer: payRunPreviewSchema,
  handle: async (context, { request, response }) =>
    previewPayRun(context, await receiveCsv(request, response)),
});

export const addRun = controller({
  summary:
    'Add every payslip of a pay run’s CSV, or none. First upload each PDF under the uuid v5 of `<id>/<its name in lower case>`, in the nil namespace.',
  query: idParams,
  takes: 'text/csv',
  answer: importResultSchema,
  handle: async (context, { query, request, response }) =>
    addPayRun(context, query.id, await receiveCsv(request, response)),
});

export const remove = controller({
  summary: 'Take back a payslip that was added by mistake',
  params: idParams,
  async handle({ db, caller }, { params }) {
    const removed = await deletePayslip(db, caller.agencyId, params.id);
    if (removed === 0) throw notFound('payslip');
  },
});
