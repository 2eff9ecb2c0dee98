import type { RightToWorkDoc } from '@rotalight/core/documents/schemas';
import { FileButton } from '../../components/FileButton';
import type { TableLayout } from '../../components/RowsTable';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { CheckBadge } from './CheckBadge';

export function useDocumentColumns(): TableLayout<RightToWorkDoc>['columns'] {
  const t = useLabels();
  const format = useFormat();
  return {
    Document: ({ fileId, docType }) => (
      <FileButton fileId={fileId} title={t(`documentType.${docType}`)} />
    ),
    Expires: ({ expiresOn }) =>
      expiresOn ? format.date(expiresOn, 'medium') : 'No expiry',
    Sent: ({ uploadedAt }) => format.day(uploadedAt, 'medium'),
    Status: ({ status, reviewerNote }) => (
      <CheckBadge status={status} note={reviewerNote} />
    ),
  };
}
