import { importResultSchema } from '@rotalight/core/imports/schemas';
import { receiveCsv } from '../middleware/csvBody';
import { importShifts } from '../services/imports/importShifts';
import { importStaff } from '../services/imports/importStaff';
import { controller } from './controller';

export const staff = controller({
  summary:
    'Invite workers from a CSV: email, first name, last name, employment type',
  takes: 'text/csv',
  answer: importResultSchema,
  handle: async (context, { request, response }) =>
    importStaff(context, await receiveCsv(request, response)),
});

export const shifts = controller({
  summary: 'Add shifts from a CSV: site, role, date, start, end, rate',
  takes: 'text/csv',
  answer: importResultSchema,
  handle: async (context, { request, response }) =>
    importShifts(context, await receiveCsv(request, response)),
});
