import { Stack, Text } from '@mantine/core';
import { excerptOf } from '@rotalight/core/reports/answers';
import type { ReportForm } from '@rotalight/core/reports/forms';
import type { Report } from '@rotalight/core/reports/schemas';
import { fullName } from '@rotalight/core/staff/user';
import { useState } from 'react';
import { DialogButton } from '../../components/DialogButton';
import { Filter } from '../../components/Filter';
import { PagedTable } from '../../components/PagedTable';
import { TwoLines } from '../../components/TwoLines';
import { useFormat } from '../../hooks/useAgency';
import { useList, useWholeList } from '../../hooks/useQueries';
import { ReportDialog } from './ReportDialog';

export function ReceivedPanel() {
  const format = useFormat();
  const [formId, setFormId] = useState<string>();
  const forms = useWholeList<ReportForm>('/admin/report-forms');
  const list = useList<Report>('/admin/reports', { formId });

  return (
    <Stack>
      <Filter
        label="Filter by form"
        all="All forms"
        options={forms.map(form => ({ value: form.id, label: form.title }))}
        onChoose={setFormId}
      />
      <PagedTable
        list={list}
        empty="No reports have come in. Workers fill in your forms on their phones."
        columns={{
          Sent: report => format.moment(report.submittedAt),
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
            dialog={<ReportDialog report={report} />}
          >
            Read
          </DialogButton>
        )}
      />
    </Stack>
  );
}
