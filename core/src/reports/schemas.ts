import { z } from 'zod';
import { id, instant, queuedWrite } from '../api/fields';
import { pageQuery } from '../api/paging';
import { fileSchema } from '../files/schemas';
import { linkedShiftSchema } from '../shifts/linkedShift';
import { nameSchema } from '../staff/user';
import { answersSchema, sentAnswersSchema } from './answers';
import { formDesignSchema, formVersion } from './forms';

export const MOST_REPORT_FILES = 10;

export const newReportSchema = queuedWrite.extend({
  formId: id,
  /** The version that was filled in. Without it, the one in use at `at`. */
  formVersion: formVersion.nullish(),
  shiftId: id.nullish(),
  answers: sentAnswersSchema,
  fileIds: z
    .array(id)
    .max(MOST_REPORT_FILES, `Attach ${MOST_REPORT_FILES} files at most.`)
    .nullish(),
});
export type NewReport = z.infer<typeof newReportSchema>;

/** Its title and fields are its form's, as they were when it was filled in. */
export const reportSchema = formDesignSchema.extend({
  id,
  formId: id,
  formVersion,
  userId: id,
  worker: nameSchema,
  shiftId: id.nullable(),
  shift: linkedShiftSchema.nullable(),
  answers: answersSchema,
  files: z.array(fileSchema),
  submittedAt: instant,
  /** The phone's clock was wrong, and `submittedAt` has been corrected. */
  isClockWrong: z.boolean(),
});
export type Report = z.infer<typeof reportSchema>;

export const reportQuerySchema = pageQuery.extend({ formId: id.optional() });
export type ReportQuery = z.infer<typeof reportQuerySchema>;
