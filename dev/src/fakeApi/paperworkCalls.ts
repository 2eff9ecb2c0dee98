import { ApiError } from '@rotalight/core/api/ApiError';
import { idParams } from '@rotalight/core/api/fields';
import { newExpenseSchema } from '@rotalight/core/expenses/schemas';
import { mimeOf, MOST_FILE_BYTES } from '@rotalight/core/files/rules';
import { answersTo } from '@rotalight/core/reports/answers';
import { newReportSchema } from '@rotalight/core/reports/schemas';
import { estimatePay } from '@rotalight/core/shifts/pay';
import { paidHours } from '@rotalight/core/timesheets/hours';
import {
  newTimesheetSchema,
  type Timesheet,
} from '@rotalight/core/timesheets/schemas';
import { parseInput } from '@rotalight/server/services/parseInput';
import {
  conflict,
  invalidFields,
  notFound,
} from '@rotalight/server/services/refusals';
import type { Request } from 'express';
import { storeOnce, type Memory } from './memory';
import { heldShift } from './shiftCalls';

function uploadedFile({ files }: Memory, id: string) {
  const file = files.get(id);
  if (!file) throw notFound('file');
  return file;
}

/** What an expense and a report both say of who sent them, and when. */
function sentBy(memory: Memory, at: string, shiftId?: string | null) {
  return {
    userId: memory.user.id,
    worker: memory.user,
    shiftId: shiftId ?? null,
    shift: shiftId ? heldShift(memory, shiftId) : null,
    submittedAt: at,
    isClockWrong: false,
  };
}

export function storeFile({ files }: Memory, { body, file }: Request) {
  const { id } = parseInput(idParams, body);
  if (!file) throw invalidFields({ file: 'Attach a file.' });

  const mime = mimeOf(file.buffer);
  if (!mime)
    throw new ApiError(415, {
      code: 'wrong_file_type',
      message: 'Wrong type.',
    });
  if (file.size > MOST_FILE_BYTES)
    throw new ApiError(413, { code: 'too_large', message: 'Too large.' });
  return storeOnce(files, id, () => ({ id, mime, sizeBytes: file.size }));
}

export function submitTimesheet(memory: Memory, request: Request) {
  const { at, ...write } = parseInput(newTimesheetSchema, request.body);
  const shift = heldShift(memory, write.shiftId);
  const work = { ...write, payRate: shift.payRate, rateUnit: shift.rateUnit };

  return storeOnce(memory.timesheets, write.id, (): Timesheet => {
    if (memory.timesheets.size > 0)
      throw conflict('already_submitted', 'The shift has a timesheet.');
    return {
      ...work,
      shift,
      userId: memory.user.id,
      notes: write.notes ?? '',
      hours: paidHours(work),
      estimatedPay: estimatePay(work),
      status: 'submitted',
      rejectionReason: null,
      submittedAt: at,
      flags: shift.attendance ? [] : ['no_attendance'],
    };
  });
}

export function submitExpense(memory: Memory, request: Request) {
  const { at, ...write } = parseInput(newExpenseSchema, request.body);
  return storeOnce(memory.expenses, write.id, () => ({
    ...write,
    ...sentBy(memory, at, write.shiftId),
    receipt: uploadedFile(memory, write.receiptFileId),
    status: 'submitted' as const,
    rejectionReason: null,
  }));
}

export function submitReport(memory: Memory, request: Request) {
  const write = parseInput(newReportSchema, request.body);
  const { id: formId, version: formVersion, title, fields } = memory.form;
  if (write.formId !== formId) throw notFound('form');

  return storeOnce(memory.reports, write.id, () => ({
    ...sentBy(memory, write.at, write.shiftId),
    id: write.id,
    formId,
    formVersion,
    title,
    fields,
    answers: parseInput(answersTo(fields), write.answers),
    files: (write.fileIds ?? []).map(id => uploadedFile(memory, id)),
  }));
}
