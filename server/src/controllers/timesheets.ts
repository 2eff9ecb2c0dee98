import { idParams } from '@rotalight/core/api/fields';
import { pageOf, pageQuery } from '@rotalight/core/api/paging';
import { reviewSchema } from '@rotalight/core/api/review';
import {
  bulkApprovalSchema,
  newTimesheetSchema,
  staffTimesheetQuerySchema,
  staffTimesheetSchema,
  timesheetQuerySchema,
  timesheetSchema,
  unsignedShiftSchema,
} from '@rotalight/core/timesheets/schemas';
import { z } from 'zod';
import {
  selectOwnTimesheets,
  selectStaffTimesheets,
  selectUnsignedShifts,
} from '../services/timesheets/listQueries';
import {
  approveTimesheets,
  reviewTimesheet,
} from '../services/timesheets/reviewTimesheets';
import { submitTimesheet } from '../services/timesheets/submitTimesheet';
import { controller } from './controller';

export const list = controller({
  summary: 'One’s own timesheets, latest first',
  query: timesheetQuerySchema,
  answer: pageOf(timesheetSchema),
  handle: ({ db, caller }, { query }) =>
    selectOwnTimesheets(db, caller.userId, query),
});

export const listUnsigned = controller({
  summary: 'One’s shifts that have begun and still need a timesheet, by start',
  query: pageQuery,
  answer: pageOf(unsignedShiftSchema),
  handle: ({ db, caller, clock }, { query }) =>
    selectUnsignedShifts(db, caller.userId, query, clock.now()),
});

export const submit = controller({
  summary: 'Submit a timesheet, or correct a rejected one under a new id',
  body: newTimesheetSchema,
  answer: timesheetSchema,
  handle: (context, { body }) => submitTimesheet(context, body),
});

export const listForAgency = controller({
  summary: 'Submitted timesheets, oldest first, or decided ones, latest first',
  query: staffTimesheetQuerySchema,
  answer: pageOf(staffTimesheetSchema),
  handle: ({ db, caller }, { query }) =>
    selectStaffTimesheets(db, caller.agencyId, query),
});

export const review = controller({
  summary: 'Approve a timesheet, which fixes its rate, or reject it',
  params: idParams,
  body: reviewSchema,
  answer: timesheetSchema,
  handle: (context, { params, body }) =>
    reviewTimesheet(context, params.id, body),
});

export const approveMany = controller({
  summary: 'Approve those of these timesheets that are still waiting',
  body: bulkApprovalSchema,
  answer: z.object({ approved: z.int() }),
  handle: (context, { body }) => approveTimesheets(context, body.ids),
});
