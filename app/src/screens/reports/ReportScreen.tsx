import type { StaticScreenProps } from '@react-navigation/native';
import { wordAnswer } from '@rotalight/core/reports/answers';
import { FileRow } from '../../components/files/FileRow';
import { RefusalNotice } from '../../components/outbox/RefusalNotice';
import { ReportSummary } from '../../components/reports/ReportSummary';
import { Screen } from '../../components/shell/Screen';
import { LinkedShiftCard } from '../../components/shifts/LinkedShiftCard';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/layout';
import { Loaded } from '../../components/ui/Loaded';
import { Scroll } from '../../components/ui/Scroll';
import { Text } from '../../components/ui/Text';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useReport } from '../../hooks/useReports';
import { colors } from '../../styles/tokens';

export function ReportScreen({
  route,
}: StaticScreenProps<{ reportId: string }>) {
  const t = useLabels();
  const format = useFormat();
  const query = useReport(route.params.reportId);

  return (
    <Screen title={t('report')}>
      <Loaded query={query}>
        {report => (
          <Scroll>
            {'write' in report && <RefusalNotice write={report.write} />}
            <ReportSummary report={report} />
            <Card>
              {report.fields.map(question => (
                <Column key={question.key} accessible>
                  <Text variant="small" color={colors.muted}>
                    {question.label}
                  </Text>
                  <Text selectable>
                    {wordAnswer(question, report.answers, t, format)}
                  </Text>
                </Column>
              ))}
            </Card>
            {report.files.map((file, index) => (
              <FileRow
                key={file.id}
                file={file}
                name={t('file.numbered', { n: index + 1 })}
              />
            ))}
            {report.shift && <LinkedShiftCard shift={report.shift} />}
          </Scroll>
        )}
      </Loaded>
    </Screen>
  );
}
