import type { Alert } from '@rotalight/core/safety/alerts';
import { PagedTable } from '../../components/PagedTable';
import { TwoLines } from '../../components/TwoLines';
import { useFormat } from '../../hooks/useAgency';
import { useList } from '../../hooks/useQueries';
import { AlertFacts } from './AlertFacts';

export function PastAlertsPanel() {
  const format = useFormat();
  const list = useList<Alert>('/admin/alerts', { status: 'acknowledged' });
  return (
    <PagedTable
      list={list}
      empty="Alerts are kept here once they are acknowledged."
      columns={{
        Alert: alert => <AlertFacts alert={alert} />,
        Acknowledged: ({ acknowledgedByName, acknowledgedAt: at }) => (
          <TwoLines
            main={acknowledgedByName}
            detail={at && format.moment(at)}
          />
        ),
        Note: alert => alert.note,
      }}
    />
  );
}
