import { idParams } from '@rotalight/core/api/fields';
import { pageOf, pageQuery } from '@rotalight/core/api/paging';
import {
  formDesignSchema,
  reportFormSchema,
  withdrawalSchema,
} from '@rotalight/core/reports/forms';
import {
  newReportSchema,
  reportQuerySchema,
  reportSchema,
} from '@rotalight/core/reports/schemas';
import { orNotFound } from '../services/refusals';
import {
  insertForm,
  insertFormVersion,
  selectForms,
  updateWithdrawal,
} from '../services/reports/formQueries';
import {
  selectOwnReport,
  selectOwnReports,
  selectReports,
} from '../services/reports/queries';
import { submitReport } from '../services/reports/submitReport';
import { controller } from './controller';

export const submit = controller({
  summary: 'Send a report. A repeated id returns the first report.',
  body: newReportSchema,
  answer: reportSchema,
  handle: (context, { body }) => submitReport(context, body),
});

export const listOwn = controller({
  summary: 'One’s own reports, newest first',
  query: pageQuery,
  answer: pageOf(reportSchema),
  handle: ({ db, caller }, { query }) =>
    selectOwnReports(db, caller.userId, query),
});

export const read = controller({
  summary: 'One of one’s own reports, as it was filled in',
  params: idParams,
  answer: reportSchema,
  handle: ({ db, caller }, { params }) =>
    orNotFound('report', selectOwnReport(db, caller.userId, params.id)),
});

export const list = controller({
  summary: 'The reports sent to the agency, newest first',
  query: reportQuerySchema,
  answer: pageOf(reportSchema),
  handle: ({ db, caller }, { query }) =>
    selectReports(db, caller.agencyId, query),
});

export const listFormsInUse = controller({
  summary: 'The report forms that can be filled in, by title',
  query: pageQuery,
  answer: pageOf(reportFormSchema),
  handle: ({ db, caller }, { query }) =>
    selectForms(db, caller.agencyId, query),
});

export const listForms = controller({
  summary: 'The agency’s report forms, withdrawn ones too, by title',
  query: pageQuery,
  answer: pageOf(reportFormSchema),
  handle: ({ db, caller }, { query }) =>
    selectForms(db, caller.agencyId, query, { withWithdrawn: true }),
});

export const createForm = controller({
  summary: 'Add a report form',
  body: formDesignSchema,
  answer: reportFormSchema,
  handle: ({ db, clock, caller }, { body }) =>
    insertForm(db, caller.agencyId, body, clock.now()),
});

export const replaceForm = controller({
  summary:
    'Edit a report form. Reports keep the version that they were made on.',
  params: idParams,
  body: formDesignSchema,
  answer: reportFormSchema,
  handle: ({ db, clock, caller }, { params, body }) =>
    orNotFound(
      'form',
      insertFormVersion(
        db,
        caller.agencyId,
        { ...body, ...params },
        clock.now(),
      ),
    ),
});

export const withdrawForm = controller({
  summary: 'Withdraw a report form, or put it back in use',
  params: idParams,
  body: withdrawalSchema,
  answer: reportFormSchema,
  handle: ({ db, caller }, { params, body }) =>
    orNotFound(
      'form',
      updateWithdrawal(db, caller.agencyId, params.id, body.isWithdrawn),
    ),
});
