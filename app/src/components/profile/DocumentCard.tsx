import type { RightToWorkDoc } from '@rotalight/core/documents/schemas';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { FileRow } from '../files/FileRow';
import { Card } from '../ui/Card';
import { Summary } from '../ui/Summary';
import { CheckPill } from './CheckPill';
import { ReviewerNote } from './ReviewerNote';

export function DocumentCard({ document }: { document: RightToWorkDoc }) {
  const t = useLabels();
  const format = useFormat();
  const { docType, expiresOn, status, file, uploadedAt } = document;
  const type = t(`documentType.${docType}`);

  return (
    <Card>
      <Summary
        title={type}
        detail={
          expiresOn
            ? t('document.validUntil', {
                date: format.date(expiresOn, 'medium'),
              })
            : t('document.noExpiry')
        }
        aside={<CheckPill status={status} />}
      />
      <ReviewerNote record={document} />
      <FileRow
        file={file}
        name={t('document.sentOn', {
          type,
          date: format.day(uploadedAt, 'medium'),
        })}
      />
    </Card>
  );
}
