import { useNavigation } from '@react-navigation/native';
import { excerptOf } from '@rotalight/core/reports/answers';
import type { OwnReport } from '../../hooks/useReports';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { ReportSummary } from './ReportSummary';

export function ReportCard({ report }: { report: OwnReport }) {
  const navigation = useNavigation();
  const excerpt = excerptOf(report);

  function open() {
    if ('write' in report && report.write.refusal) {
      const { formId } = report.write.body;
      navigation.navigate('ReportForm', { formId, writeId: report.id });
    } else {
      navigation.navigate('Report', { reportId: report.id });
    }
  }

  return (
    <Card onPress={open}>
      <ReportSummary report={report} />
      {excerpt ? (
        <Text variant="small" numberOfLines={2}>
          {excerpt}
        </Text>
      ) : null}
    </Card>
  );
}
