import { Badge } from '@mantine/core';
import type { ApprovalCounts } from '@rotalight/core/approvals/schemas';
import { MINUTE_MS } from '@rotalight/core/time/dates';
import { Page } from '../../components/Page';
import { PageTabs } from '../../components/PageTabs';
import { useRecord } from '../../hooks/useQueries';
import { BankApprovals } from './BankApprovals';
import { DocumentApprovals } from './DocumentApprovals';
import { ExpenseApprovals } from './ExpenseApprovals';
import { RequestApprovals } from './RequestApprovals';
import { TimesheetApprovals } from './TimesheetApprovals';

function useCounts() {
  return useRecord<ApprovalCounts>(
    '/admin/approvals',
    {},
    { refetchInterval: MINUTE_MS / 2 },
  ).data;
}

export function ApprovalsCount() {
  const counts = useCounts();
  const total =
    counts && Object.values(counts).reduce((sum, count) => sum + count);
  return total ? <Badge size="md">{total}</Badge> : null;
}

export function ApprovalsPage() {
  const counts = useCounts();
  return (
    <Page title="Approvals">
      <PageTabs
        tabs={[
          {
            name: 'requests',
            label: 'Requests',
            count: counts?.requests,
            content: <RequestApprovals kind="take" />,
          },
          {
            name: 'releases',
            label: 'Releases',
            count: counts?.releases,
            content: <RequestApprovals kind="release" />,
          },
          {
            name: 'timesheets',
            label: 'Timesheets',
            count: counts?.timesheets,
            content: <TimesheetApprovals />,
          },
          {
            name: 'expenses',
            label: 'Expenses',
            count: counts?.expenses,
            content: <ExpenseApprovals />,
          },
          {
            name: 'documents',
            label: 'Documents',
            count: counts?.documents,
            content: <DocumentApprovals />,
          },
          {
            name: 'bank',
            label: 'Bank changes',
            count: counts?.bankChanges,
            content: <BankApprovals />,
          },
        ]}
      />
    </Page>
  );
}
