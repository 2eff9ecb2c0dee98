import { z } from 'zod';
import { email, id, phone, shortText } from '../api/fields';

export const userSchema = z.object({
  id,
  agencyId: id,
  role: z.enum(['staff', 'coordinator']),
  email,
  phone: phone.nullable(),
  firstName: shortText,
  lastName: shortText,
  employmentType: z.enum(['employee', 'subcontractor']),
  status: z.enum(['active', 'suspended']),
});
export type User = z.infer<typeof userSchema>;

export function fullName(user: Pick<User, 'firstName' | 'lastName'>): string {
  return `${user.firstName} ${user.lastName}`;
}
