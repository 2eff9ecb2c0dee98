import { idParams } from '@rotalight/core/api/fields';
import { pageOf, pageQuery } from '@rotalight/core/api/paging';
import {
  newExportSchema,
  payrollExportSchema,
  unexportedSchema,
} from '@rotalight/core/pay/exports';
import { exportForPayroll } from '../services/payroll/exportForPayroll';
import { markExpensesPaid } from '../services/payroll/markExpensesPaid';
import { selectExportedCsv, selectExports } from '../services/payroll/queries';
import { countUnexported } from '../services/payroll/rowQueries';
import { orNotFound } from '../services/refusals';
import { controller } from './controller';

export const countWaiting = controller({
  summary: 'How many approved timesheets and expenses are left to export',
  answer: unexportedSchema,
  handle: ({ db, caller }) => countUnexported(db, caller.agencyId),
});

export const listExports = controller({
  summary: 'The exports for payroll, newest first',
  query: pageQuery,
  answer: pageOf(payrollExportSchema),
  handle: ({ db, caller }, { query }) =>
    selectExports(db, caller.agencyId, query),
});

export const createExport = controller({
  summary:
    'Export employees’ approved timesheets, or everyone’s approved expenses. Each goes out once.',
  body: newExportSchema,
  answer: payrollExportSchema,
  handle: (context, { body }) => exportForPayroll(context, body),
});

export const downloadExport = controller({
  summary: 'An export’s CSV, as it was first made',
  params: idParams,
  sends: 'text/csv',
  async handle({ db, caller }, { params, response }) {
    const { csv } = await orNotFound(
      'export',
      selectExportedCsv(db, caller.agencyId, params.id),
    );
    response.type('text/csv').send(csv);
  },
});

export const markPaid = controller({
  summary: 'Mark an export’s expenses as paid, and tell their claimants',
  params: idParams,
  answer: payrollExportSchema,
  handle: (context, { params }) => markExpensesPaid(context, params.id),
});
