import { z } from 'zod';
import { id, instant, latitude, longitude, queuedWrite } from '../api/fields';
import { pageQuery } from '../api/paging';

export const welfareCheckSchema = z.object({
  id,
  /** Null for a call for help that was made outside any shift. */
  shiftId: id.nullable(),
  userId: id,
  dueAt: instant,
  respondedAt: instant.nullable(),
  response: z.enum(['ok', 'help']).nullable(),
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  status: z.enum(['due', 'answered', 'missed', 'escalated']),
  /** When a coordinator acknowledged the alert that this check raised. */
  acknowledgedAt: instant.nullable(),
});
export type WelfareCheck = z.infer<typeof welfareCheckSchema>;

export const welfareQuerySchema = pageQuery.extend({ shiftId: id.optional() });
export type WelfareQuery = z.infer<typeof welfareQuerySchema>;

/** A call for help is never refused, so a field that can't be read is dropped. */
function ifReadable<Field extends z.ZodType>(
  field: Field,
  type: 'string' | 'number',
) {
  // The API reference can't see a type through `catch`.
  return field.optional().catch(undefined).meta({ type });
}

const okAnswerSchema = queuedWrite.extend({
  response: z.literal('ok'),
  shiftId: id.nullish(),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
});
export type OkAnswer = z.infer<typeof okAnswerSchema>;

const helpCallSchema = z.object({
  response: z.literal('help'),
  id: ifReadable(id, 'string'),
  at: ifReadable(instant, 'string'),
  shiftId: ifReadable(id, 'string'),
  lat: ifReadable(latitude, 'number'),
  lng: ifReadable(longitude, 'number'),
  /** When the phone was at that position, if it was before the call. */
  locatedAt: ifReadable(instant, 'string'),
});
export type HelpCall = z.infer<typeof helpCallSchema>;

export const answerParams = z.object({ id: ifReadable(id, 'string') });
export const answerSchema = z.discriminatedUnion('response', [
  okAnswerSchema,
  helpCallSchema,
]);

export const freshPositionSchema = queuedWrite.extend({
  lat: latitude,
  lng: longitude,
});
export type FreshPosition = z.infer<typeof freshPositionSchema>;
