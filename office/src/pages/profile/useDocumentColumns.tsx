import type { RightToWorkDoc } from '@rotalight/core/documents/schemas';
import { FileButton } from '../../components/FileButton';
import type { TableLayout } from '../../components/RowsTable';
import { useFormat } from '../../hooks/useAgency';
import { CheckBadge } from './CheckBadge';
import { useLabels } from './useLabels';

export function useDocumentColumns(): TableLayout<RightToWorkDoc>['columns'] {
  const labels = useLabels();
  const format = useFormat();
  return {
    Document: ({ fileId, docType }) => (
      <FileButton fileId={fileId} title={labels[`documentType.${docType}`]} />
    ),
    Expires: ({ expiresOn }) =>
      expiresOn ? format.date(expiresOn, 'medium') : 'No expiry',
    Sent: ({ uploadedAt }) => format.day(uploadedAt, 'medium'),
    Status: ({ status, reviewerNote }) => (
      <CheckBadge status={status} note={reviewerNote} />
    ),
  };
}
