import { z } from 'zod';
import { phone } from '../api/fields';
import { searchQuery } from '../api/paging';
import { userSchema } from './user';

export const invitationSchema = userSchema
  .pick({ email: true, firstName: true, lastName: true, employmentType: true })
  .extend({ phone: phone.nullish() });
export type Invitation = z.infer<typeof invitationSchema>;

export const newCoordinatorSchema = invitationSchema.omit({
  employmentType: true,
});

export const staffChangeSchema = invitationSchema
  .extend({ status: userSchema.shape.status })
  .partial();
export type StaffChange = z.infer<typeof staffChangeSchema>;

export const staffQuerySchema = searchQuery.extend({
  role: userSchema.shape.role.default('staff'),
});
export type StaffQuery = z.infer<typeof staffQuerySchema>;

export const listedUserSchema = userSchema.extend({ isCheckedIn: z.boolean() });
export type ListedUser = z.infer<typeof listedUserSchema>;
