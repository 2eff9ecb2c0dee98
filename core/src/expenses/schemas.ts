import { z } from 'zod';
import { date, id, instant, queuedWrite, shortText, text } from '../api/fields';
import { pageQuery } from '../api/paging';
import { fileSchema } from '../files/schemas';
import { linkedShiftSchema } from '../shifts/linkedShift';
import { nameSchema } from '../staff/user';
import { fitsCurrency, moneySchema } from './amount';

const details = moneySchema.extend({
  date,
  category: shortText,
  description: text,
});

/** What a worker types. */
export const expenseDetailsSchema = details.check(fitsCurrency);

export const newExpenseSchema = expenseDetailsSchema.safeExtend({
  ...queuedWrite.shape,
  shiftId: id.nullish(),
  receiptFileId: id,
});
export type NewExpense = z.infer<typeof newExpenseSchema>;

/** A draft never leaves the phone, so the server knows no such status. */
const status = z.enum(['submitted', 'approved', 'rejected', 'paid']);

export const expenseSchema = details.extend({
  id,
  userId: id,
  worker: nameSchema,
  shiftId: id.nullable(),
  shift: linkedShiftSchema.nullable(),
  receiptFileId: id,
  receipt: fileSchema,
  status,
  rejectionReason: text.nullable(),
  submittedAt: instant,
  /** The phone's clock was wrong, and `submittedAt` has been corrected. */
  isClockWrong: z.boolean(),
});
export type Expense = z.infer<typeof expenseSchema>;

export const expenseQuerySchema = pageQuery.extend({
  status: status.default('submitted'),
});
export type ExpenseQuery = z.infer<typeof expenseQuerySchema>;
