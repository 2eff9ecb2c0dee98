import type { ReportForm } from '@rotalight/core/reports/forms';
import type { NewReport } from '@rotalight/core/reports/schemas';
import type { WriteKind } from '../outbox/WriteKind';
import { sendRecord } from '../sentRecords';

/** It keeps its form, which the agency may edit or withdraw in the meantime. */
type QueuedReport = Omit<NewReport, 'formVersion'> & { form: ReportForm };

const report: WriteKind<QueuedReport> = {
  lane: 'paperwork',
  label: 'report',
  send: (sender, { form, ...body }) =>
    sendRecord(sender, 'reports', { ...body, formVersion: form.version }),
};

export const reportWrites = { report };
