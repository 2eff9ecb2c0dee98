import type { z } from 'zod';
import { phone } from '../api/fields';
import { userSchema } from './user';

export const invitationSchema = userSchema
  .pick({ email: true, firstName: true, lastName: true, employmentType: true })
  .extend({ phone: phone.nullish() });
export type Invitation = z.infer<typeof invitationSchema>;

export const staffChangeSchema = userSchema.pick({ status: true });
export type StaffChange = z.infer<typeof staffChangeSchema>;
