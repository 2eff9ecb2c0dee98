import { z } from 'zod';
import { id, instant, says, shortText } from '../api/fields';
import { nameSchema } from '../staff/user';

/** A string, so that leading zeros stay. Spaces and hyphens are dropped. */
const digits = z
  .string(says('invalid.digits'))
  .overwrite(typed => typed.replace(/[\s-]/g, ''))
  .min(1, says('invalid.required'))
  .regex(/^\d*$/, says('invalid.digits'));

export const bankChangeSchema = z.object({
  accountName: shortText,
  sortCodeOrRouting: digits
    .min(3, says('invalid.sortCode'))
    .max(12, says('invalid.sortCode')),
  // With fewer than five digits, the last four would be the whole number.
  accountNumber: digits
    .min(5, says('invalid.accountNumber'))
    .max(30, says('invalid.accountNumber')),
});
export type BankChange = z.infer<typeof bankChangeSchema>;

export const bankDetailsSchema = z.object({
  id,
  userId: id,
  accountName: z.string(),
  sortCodeOrRouting: z.string(),
  accountNumberMasked: z.string(),
  status: z.enum(['pending', 'active', 'rejected']),
  reviewerNote: z.string().nullable(),
  updatedAt: instant,
});
export type BankDetails = z.infer<typeof bankDetailsSchema>;

export const bankAccountsSchema = z.object({
  /** Where pay goes now. */
  active: bankDetailsSchema.nullable(),
  /** The newest change, when it is pending or was rejected. */
  change: bankDetailsSchema.nullable(),
});
export type BankAccounts = z.infer<typeof bankAccountsSchema>;

export const bankChangeToReviewSchema = bankDetailsSchema.extend({
  worker: nameSchema,
  replaces: bankDetailsSchema.nullable(),
});
export type BankChangeToReview = z.infer<typeof bankChangeToReviewSchema>;

export const fullNumberSchema = z.object({
  accountNumber: z.string(),
  /** Who was shown it lately, starting with this look. */
  looks: z.array(nameSchema.extend({ lookedAt: instant })),
});
export type FullNumber = z.infer<typeof fullNumberSchema>;
