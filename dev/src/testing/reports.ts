import type {
  formDesignSchema,
  ReportForm,
} from '@rotalight/core/reports/forms';
import type { NewReport, Report } from '@rotalight/core/reports/schemas';
import type { z } from 'zod';
import { aWrite } from './builders';
import { recordFrom, type Client } from './client';

/** "Incident", with one required question. */
export function aReportForm(
  { coordinator }: { coordinator: Client },
  design?: Partial<z.input<typeof formDesignSchema>>,
) {
  return recordFrom<ReportForm>(
    coordinator.post('/admin/report-forms', {
      title: 'Incident',
      fields: [
        {
          key: 'what',
          label: 'What happened?',
          type: 'longText',
          required: true,
        },
      ],
      ...design,
    }),
  );
}

/** The body of a report on the usual form. */
export function aFilledForm(form: ReportForm, details?: Partial<NewReport>) {
  return aWrite({
    formId: form.id,
    formVersion: form.version,
    answers: { what: 'The side gate was left open.' },
    ...details,
  });
}

export function aReport(
  worker: Client,
  form: ReportForm,
  details?: Partial<NewReport>,
) {
  return recordFrom<Report>(
    worker.post('/reports', aFilledForm(form, details)),
  );
}
