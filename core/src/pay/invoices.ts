import Big from 'big.js';
import { z } from 'zod';
import { date, id } from '../api/fields';
import { checkDateRange } from '../api/paging';
import { userSchema } from '../staff/user';
import { decimalsIn, sumOf } from './money';

const invoicePeriodSchema = z
  .object({ from: date, to: date })
  .superRefine(checkDateRange);
export type InvoicePeriod = z.infer<typeof invoicePeriodSchema>;

export const newInvoiceSchema = invoicePeriodSchema.safeExtend({ userId: id });
export type NewInvoice = z.infer<typeof newInvoiceSchema>;

/** A subcontractor with approved timesheets that are on no invoice yet. */
export const invoiceDueSchema = userSchema
  .pick({ id: true, firstName: true, lastName: true })
  .extend({
    hasAddress: z.boolean(),
    timesheetCount: z.int(),
    firstDate: date,
    lastDate: date,
    gross: z.string(),
  });
export type InvoiceDue = z.infer<typeof invoiceDueSchema>;

/** VAT is worked out on the sum of the lines, and rounded once, half up. */
export function invoiceTotals(amounts: string[], vatPercent: string | null) {
  const gross = sumOf(amounts);
  if (vatPercent === null) return { gross, vat: null, net: gross };

  const vat = new Big(gross)
    .times(vatPercent)
    .div(100)
    .toFixed(decimalsIn(gross), Big.roundHalfUp);
  return { gross, vat, net: sumOf([gross, vat]) };
}
