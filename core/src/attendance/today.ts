import { z } from 'zod';
import { id, instant, shortText } from '../api/fields';
import { pageQuery } from '../api/paging';
import { contactSchema } from '../safety/alerts';
import { welfareCheckSchema } from '../safety/schemas';
import { siteSchema } from '../sites/schemas';
import { attendanceSchema } from './schemas';

const todayView = z.enum(['onShift', 'late', 'flagged', 'unfilled']);
export type TodayView = z.infer<typeof todayView>;

export const todaySchema = z.object({
  counts: z.record(todayView, z.int()),
  /** These two look at lone shifts that are running or start within a week. */
  hasLoneShifts: z.boolean(),
  loneWorkersWithoutPhone: z.array(contactSchema),
});
export type Today = z.infer<typeof todaySchema>;

export const todayQuerySchema = pageQuery.extend({
  view: todayView.default('onShift'),
});
export type TodayQuery = z.infer<typeof todayQuerySchema>;

export const todayShiftSchema = z.object({
  /** The attendance's id or, with none, the shift's. */
  id,
  role: shortText,
  startAt: instant,
  endAt: instant,
  loneWorker: z.boolean(),
  site: siteSchema,
  /** On an unfilled shift, whoever has requested it. */
  worker: contactSchema.nullable(),
  attendance: attendanceSchema.nullable(),
  /** Why a coordinator checked the worker out. */
  checkOutNote: z.string().nullable(),
  checkpoints: z.object({ scanned: z.int(), total: z.int() }),
  lastCheck: welfareCheckSchema
    .pick({
      status: true,
      dueAt: true,
      response: true,
      respondedAt: true,
      acknowledgedAt: true,
    })
    .nullable(),
});
export type TodayShift = z.infer<typeof todayShiftSchema>;
