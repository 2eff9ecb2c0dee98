import type { StaticScreenProps } from '@react-navigation/native';
import Clipboard from 'react-native-feather/icons/Clipboard';
import { FormChoices } from '../../components/reports/FormChoices';
import { ReportCard } from '../../components/reports/ReportCard';
import { Screen } from '../../components/shell/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { Column } from '../../components/ui/layout';
import { List } from '../../components/ui/List';
import { Loaded } from '../../components/ui/Loaded';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useLabels } from '../../hooks/useLabels';
import { useReportForms, useReports } from '../../hooks/useReports';

export function ReportsScreen({
  route,
}: StaticScreenProps<{ shiftId?: string } | undefined>) {
  const t = useLabels();
  const forms = useReportForms();
  const reports = useReports();

  return (
    <Screen title={t('reports')}>
      <List
        query={{
          ...reports,
          // The forms show even while the reports can't be fetched.
          data: reports.data ?? (forms.data ? [] : undefined),
          refetch: () => Promise.all([forms.refetch(), reports.refetch()]),
        }}
        header={
          <Column gap="md">
            <SectionTitle title={t('report.new')} />
            <Loaded query={forms}>
              {inUse => (
                <FormChoices forms={inUse} shiftId={route.params?.shiftId} />
              )}
            </Loaded>
            <SectionTitle title={t('report.yours')} />
          </Column>
        }
        renderItem={report => <ReportCard report={report} />}
        empty={
          <Loaded query={reports}>
            {() => (
              <EmptyState
                icon={Clipboard}
                title={t('report.none')}
                hint={t('report.noneHint')}
              />
            )}
          </Loaded>
        }
      />
    </Screen>
  );
}
