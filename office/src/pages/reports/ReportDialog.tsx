import { Stack, Text } from '@mantine/core';
import { wordAnswer } from '@rotalight/core/reports/answers';
import type { Report } from '@rotalight/core/reports/schemas';
import { Dialog } from '../../components/Dialog';
import { FileView } from '../../components/FileView';
import { SentBy } from '../../components/SentBy';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';

export function ReportDialog({ report }: { report: Report }) {
  const t = useLabels();
  const format = useFormat();
  return (
    <Dialog size="lg" title={report.title}>
      <Stack>
        <SentBy record={report} />
        {report.fields.map(question => (
          <div key={question.key}>
            <Text size="sm" fw={600}>
              {question.label}
            </Text>
            <Text style={{ whiteSpace: 'pre-line' }}>
              {wordAnswer(question, report.answers, t, format)}
            </Text>
          </div>
        ))}
        {report.files.map((file, index) => (
          <FileView
            key={file.id}
            fileId={file.id}
            title={`Attachment ${index + 1}`}
          />
        ))}
      </Stack>
    </Dialog>
  );
}
