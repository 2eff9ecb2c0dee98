import type { PendingRequest } from '@rotalight/core/shifts/rota';
import { fullName } from '@rotalight/core/staff/user';
import { PagedTable } from '../../components/PagedTable';
import { ReviewButtons } from '../../components/ReviewButtons';
import { ShiftLines } from '../../components/ShiftLines';
import { WorkerName } from '../../components/WorkerName';
import { useFormat } from '../../hooks/useAgency';
import { useList } from '../../hooks/useQueries';

const wording = {
  take: { name: 'request', empty: 'Nobody is waiting to hear about a shift.' },
  release: { name: 'release', empty: 'Nobody has asked to be released.' },
};

export function RequestApprovals({ kind }: Pick<PendingRequest, 'kind'>) {
  const format = useFormat();
  const requests = useList<PendingRequest>('/admin/requests', { kind });
  return (
    <PagedTable
      list={requests}
      columns={{
        Worker: ({ worker }) => <WorkerName worker={worker} />,
        Shift: ({ shift }) => <ShiftLines shift={shift} />,
        ...(kind === 'release' && {
          Reason: ({ reason }: PendingRequest) => reason,
        }),
        Asked: ({ createdAt }) => format.moment(createdAt),
      }}
      actions={({ id, worker }) => (
        <ReviewButtons
          path={`/admin/requests/${id}/review`}
          subject={`${fullName(worker)}’s ${wording[kind].name}`}
        />
      )}
      empty={wording[kind].empty}
    />
  );
}
