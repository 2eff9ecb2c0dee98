import { id, says } from '@rotalight/core/api/fields';
import { expenseDetailsSchema } from '@rotalight/core/expenses/schemas';
import { z } from 'zod';
import type { Attachment } from '../files/attachments';

export const expenseFormSchema = expenseDetailsSchema.safeExtend({
  shiftId: id.nullish(),
  attachments: z
    .array(z.custom<Attachment>())
    .min(1, says('invalid.receipt'))
    .pipe(z.custom<[Attachment]>()),
});

/** What is on the form, whether or not it could be claimed yet. */
export type TypedExpense = z.input<typeof expenseFormSchema>;
export type CheckedExpense = z.output<typeof expenseFormSchema>;

/** Puts a claim or a draft back on the form. */
export function typedExpense(
  source: Omit<TypedExpense, 'attachments'>,
  attachments: Attachment[],
): TypedExpense {
  const { amount, currency, date, category, description, shiftId } = source;
  return {
    amount,
    currency,
    date,
    category,
    description,
    shiftId,
    attachments,
  };
}
