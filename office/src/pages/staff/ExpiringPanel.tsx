import { Badge } from '@mantine/core';
import { WARNING_DAYS } from '@rotalight/core/documents/expiry';
import type { Expiring } from '@rotalight/core/documents/schemas';
import { PagedTable } from '../../components/PagedTable';
import { TwoLines } from '../../components/TwoLines';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useList } from '../../hooks/useQueries';
import { WorkerButton } from '../profile/WorkerButton';

export function ExpiringPanel() {
  const t = useLabels();
  const format = useFormat();
  const list = useList<Expiring>('/admin/expiring');
  return (
    <PagedTable
      list={list}
      empty={`Nothing has lapsed, and nothing expires within ${WARNING_DAYS} days.`}
      columns={{
        Worker: ({ userId, worker }) => (
          <WorkerButton userId={userId} worker={worker} />
        ),
        What: ({ docType, title }) => (
          <TwoLines
            main={docType ? t(`documentType.${docType}`) : title}
            detail={docType ? t('rightToWork') : t('qualification.title')}
          />
        ),
        'Valid until': ({ expiresOn }) => format.date(expiresOn, 'medium'),
        Status: ({ isExpired }) =>
          isExpired ? (
            <Badge color="red">Lapsed</Badge>
          ) : (
            <Badge color="amber">Expiring</Badge>
          ),
      }}
    />
  );
}
