import Clipboard from 'react-native-feather/icons/Clipboard';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import type { OwnReport } from '../../hooks/useReports';
import { WritePill } from '../outbox/WritePill';
import { IconTile } from '../ui/IconTile';
import { Pill } from '../ui/Pill';
import { Summary } from '../ui/Summary';

export function ReportSummary({ report }: { report: OwnReport }) {
  const t = useLabels();
  const format = useFormat();
  const { title, submittedAt } = report;
  return (
    <Summary
      leading={<IconTile icon={Clipboard} />}
      title={title}
      detail={`${format.day(submittedAt, 'medium')}, ${format.time(submittedAt)}`}
      aside={
        'write' in report ? (
          <WritePill write={report.write} />
        ) : (
          <Pill tone="green" label={t('report.submitted')} />
        )
      }
    />
  );
}
