import type { Today, TodayView } from '@rotalight/core/attendance/today';
import { Page } from '../../components/Page';
import { PageTabs } from '../../components/PageTabs';
import { useLiveEvent } from '../../hooks/useLive';
import { useRecord } from '../../hooks/useQueries';
import { refresh } from '../../services/queryClient';
import { PastAlerts } from './PastAlerts';
import { SafetyGaps } from './SafetyGaps';
import { keptFresh, TodayShifts } from './TodayShifts';

export function TodayPage() {
  const today = useRecord<Today>('/admin/today', {}, keptFresh).data;
  useLiveEvent('alerts.changed', () => refresh('/admin/today/shifts'));

  const tab = (view: TodayView, label: string) => ({
    name: view,
    label,
    count: today?.counts[view],
    content: <TodayShifts view={view} />,
  });

  return (
    <Page title="Today">
      {today && <SafetyGaps today={today} />}
      <PageTabs
        tabs={[
          tab('onShift', 'On shift'),
          tab('late', 'Late'),
          tab('flagged', 'Flagged'),
          tab('unfilled', 'Unfilled'),
          { name: 'alerts', label: 'Past alerts', content: <PastAlerts /> },
        ]}
      />
    </Page>
  );
}
