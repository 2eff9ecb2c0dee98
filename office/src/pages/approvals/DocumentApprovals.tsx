import type { DocumentToReview } from '@rotalight/core/documents/schemas';
import { fullName } from '@rotalight/core/staff/user';
import { PagedTable } from '../../components/PagedTable';
import { ReviewButtons } from '../../components/ReviewButtons';
import { useList } from '../../hooks/useQueries';
import { useDocumentColumns } from '../profile/useDocumentColumns';
import { WorkerButton } from '../profile/WorkerButton';

export function DocumentApprovals() {
  const list = useList<DocumentToReview>('/admin/documents');
  const documentColumns = useDocumentColumns();
  return (
    <PagedTable
      list={list}
      empty="No documents are waiting to be checked."
      columns={{
        Worker: ({ userId, worker }) => (
          <WorkerButton userId={userId} worker={worker} />
        ),
        ...documentColumns,
      }}
      actions={({ id, worker }) => (
        <ReviewButtons
          path={`/admin/documents/${id}/review`}
          subject={`${fullName(worker)}’s document`}
        />
      )}
    />
  );
}
