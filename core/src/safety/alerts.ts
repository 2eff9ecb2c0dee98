import { z } from 'zod';
import { id, instant, latitude, longitude, text } from '../api/fields';
import { pageQuery } from '../api/paging';
import { siteSchema } from '../sites/schemas';
import { userSchema } from '../staff/user';

export const contactSchema = userSchema.pick({
  id: true,
  firstName: true,
  lastName: true,
  phone: true,
});

export const alertSchema = z.object({
  id,
  kind: z.enum(['help', 'no_response', 'no_check_in', 'no_check_out']),
  userId: id,
  shiftId: id.nullable(),
  raisedAt: instant,
  worker: contactSchema,
  site: siteSchema.nullable(),
  lastPosition: z
    .object({ lat: latitude, lng: longitude, at: instant })
    .nullable(),
  /** When help was last asked for. With no signal, that is before `raisedAt`. */
  calledAt: instant.nullable(),
  /** When the worker said "I'm OK", if that arrived after the alert. */
  okAt: instant.nullable(),
  checkInAt: instant.nullable(),
  checkOutAt: instant.nullable(),
  acknowledgedAt: instant.nullable(),
  acknowledgedByName: z.string().nullable(),
  note: z.string().nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

export const alertQuerySchema = pageQuery.extend({
  status: z.enum(['open', 'acknowledged']).optional(),
});
export type AlertQuery = z.infer<typeof alertQuerySchema>;

/** What a coordinator found out or did. */
export const noteSchema = z.object({ note: text });

export const acknowledgementSchema = noteSchema.extend({
  /** The alert's, as the coordinator saw it. */
  calledAt: instant.nullish(),
});
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
