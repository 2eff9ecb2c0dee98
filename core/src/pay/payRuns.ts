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

/** Like Windows and macOS, a pay run ignores the case of a file's name. */
export function comparableName(fileName: string): string {
  return fileName.normalize().toLowerCase();
}

/** A PDF is uploaded under this id, so that its name in the CSV finds it. */
export function payslipFileId(payRunId: string, fileName: string): string {
  return uuidFromName(`${payRunId}/${comparableName(fileName)}`, NIL);
}
