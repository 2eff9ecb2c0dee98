import { NIL, v5 as uuidFromName } from 'uuid';
import { z } from 'zod';
import { payRecordSchema } from './schemas';

export const payRunTemplate = `email,period start,period end,gross,deductions,net,file
ana.silva@example.com,2030-01-21,2030-01-27,478.50,66.14,412.36,ana-silva.pdf
`;

/** A row of a pay run's CSV, as the server read it. */
const payRunRowSchema = payRecordSchema
  .pick({
    userId: true,
    periodStart: true,
    periodEnd: true,
    gross: true,
    deductions: true,
    net: true,
  })
  .extend({ rowNumber: z.int(), fileName: z.string() });
export type PayRunRow = z.infer<typeof payRunRowSchema>;

export const payRunPreviewSchema = z.object({ rows: z.array(payRunRowSchema) });
export type PayRunPreview = z.infer<typeof payRunPreviewSchema>;

/**
 * The id under which a pay run's PDF is uploaded, so that the server finds it
 * from its name in the CSV. Like Windows and macOS, it ignores the name's case.
 */
export function payslipFileId(payRunId: string, fileName: string): string {
  return uuidFromName(`${payRunId}/${fileName.normalize().toLowerCase()}`, NIL);
}
