import type { BankChangeToReview } from '@rotalight/core/bank/schemas';
import { fullName } from '@rotalight/core/staff/user';
import { PagedTable } from '../../components/PagedTable';
import { ReviewButtons } from '../../components/ReviewButtons';
import { useFormat } from '../../hooks/useAgency';
import { useList } from '../../hooks/useQueries';
import { Account } from '../profile/Account';
import { FullNumberButton } from '../profile/FullNumberButton';
import { WorkerButton } from '../profile/WorkerButton';

export function BankApprovals() {
  const format = useFormat();
  const list = useList<BankChangeToReview>('/admin/bank-details');
  return (
    <PagedTable
      list={list}
      empty="No bank changes are waiting to be confirmed."
      columns={{
        Worker: ({ userId, worker }) => (
          <WorkerButton userId={userId} worker={worker} />
        ),
        'New account': change => <Account details={change} />,
        Replaces: ({ replaces }) =>
          replaces ? <Account details={replaces} /> : 'Nothing',
        Sent: ({ updatedAt }) => format.day(updatedAt, 'medium'),
      }}
      actions={change => (
        <>
          <FullNumberButton details={change} />
          <ReviewButtons
            path={`/admin/bank-details/${change.id}/review`}
            subject={`${fullName(change.worker)}’s bank change`}
          />
        </>
      )}
    />
  );
}
