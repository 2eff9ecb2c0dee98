import type { Today, TodayView } from '@rotalight/core/attendance/today';
import { Page } from '../../components/Page';
import { PageTabs } from '../../components/PageTabs';
import { useLiveEvent } from '../../hooks/useLive';
import { useRecord } from '../../hooks/useQueries';
import { refresh } from '../../services/queryClient';
import { PastAlertsPanel } from './PastAlertsPanel';
import { SafetyGaps } from './SafetyGaps';
import { keptFresh, ShiftsPanel } from './ShiftsPanel';

export function TodayPage() {
  const today = useRecord<Today>('/admin/today', {}, keptFresh).data;
  useLiveEvent('alerts.changed', () => refresh('/admin/today/shifts'));

  const tab = (view: TodayView, label: string) => ({
    name: view,
    label,
    count: today?.counts[view],
    content: <ShiftsPanel view={view} />,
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
          {
            name: 'alerts',
            label: 'Past alerts',
            content: <PastAlertsPanel />,
          },
        ]}
      />
    </Page>
  );
}
