import { id } from '@rotalight/core/api/fields';
import { answersTo } from '@rotalight/core/reports/answers';
import type { ReportField } from '@rotalight/core/reports/forms';
import { z } from 'zod';
import type { Attachment } from '../files/attachments';

export function filledFormSchema(fields: ReportField[]) {
  return z.object({
    answers: answersTo(fields),
    shiftId: id.nullable(),
    attachments: z.array(z.custom<Attachment>()),
  });
}

export type TypedReport = z.input<ReturnType<typeof filledFormSchema>>;
export type CheckedReport = z.output<ReturnType<typeof filledFormSchema>>;
