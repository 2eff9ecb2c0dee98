import { z } from 'zod';
import { date, email, id, phone, shortText } from '../api/fields';
import { addressSchema } from '../profile/address';

export const userSchema = z.object({
  id,
  agencyId: id,
  /** The server signs people in itself, so this is their id. */
  authSubject: z.string(),
  role: z.enum(['staff', 'coordinator']),
  email,
  phone: phone.nullable(),
  firstName: shortText,
  lastName: shortText,
  dateOfBirth: date.nullable(),
  address: addressSchema.nullable(),
  employmentType: z.enum(['employee', 'subcontractor']),
  status: z.enum(['active', 'suspended']),
});
export type User = z.infer<typeof userSchema>;

export const nameSchema = userSchema.pick({ firstName: true, lastName: true });

export function fullName(user: z.infer<typeof nameSchema>): string {
  return `${user.firstName} ${user.lastName}`;
}
