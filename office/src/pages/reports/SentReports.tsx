import { Select, Stack, Text } from '@mantine/core';
import { limits } from '@rotalight/core/api/limits';
import { excerptOf } from '@rotalight/core/reports/answers';
import type { ReportForm } from '@rotalight/core/reports/forms';
import type { Report } from '@rotalight/core/reports/schemas';
import { fullName } from '@rotalight/core/staff/user';
import { useState } from 'react';
import { DialogButton } from '../../components/DialogButton';
import { PagedTable } from '../../components/PagedTable';
import { TwoLines } from '../../components/TwoLines';
import { useFormat } from '../../hooks/useAgency';
import { useList } from '../../hooks/useQueries';
import { ReportDialog } from './ReportDialog';

export function SentReports() {
  const format = useFormat();
  const [formId, setFormId] = useState<string | null>(null);
  const forms = useList<ReportForm>('/admin/report-forms', {
    limit: limits.pageRows,
  });
  const list = useList<Report>('/admin/reports', { formId });

  return (
    <Stack>
      <Select
        aria-label="Form"
        placeholder="All forms"
        maw={320}
        clearable
        data={forms.data?.map(form => ({ value: form.id, label: form.title }))}
        value={formId}
        onChange={setFormId}
      />
      <PagedTable
        list={list}
        empty="No reports have come in. Workers fill in your forms on their phones."
        columns={{
          Sent: ({ submittedAt }) => (
            <TwoLines
              main={format.day(submittedAt, 'medium')}
              detail={format.time(submittedAt)}
            />
          ),
          Worker: report => (
            <TwoLines
              main={fullName(report.worker)}
              detail={report.shift?.site.name}
            />
          ),
          Form: report => report.title,
          Excerpt: report => (
            <Text size="sm" c="dimmed" lineClamp={2} maw={380}>
              {excerptOf(report)}
            </Text>
          ),
        }}
        actions={report => (
          <DialogButton
            size="xs"
            variant="light"
            aria-label={`Read ${report.title} from ${fullName(report.worker)}`}
            dialog={close => <ReportDialog report={report} onClose={close} />}
          >
            Read
          </DialogButton>
        )}
      />
    </Stack>
  );
}
