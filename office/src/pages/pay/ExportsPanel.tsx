import { Badge, SimpleGrid, Stack } from '@mantine/core';
import type { PayrollExport, Unexported } from '@rotalight/core/pay/exports';
import { fullName } from '@rotalight/core/staff/user';
import { Download } from 'react-feather';
import { ActionButton } from '../../components/ActionButton';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Loaded } from '../../components/Loaded';
import { PagedTable } from '../../components/PagedTable';
import { TwoLines } from '../../components/TwoLines';
import { useFormat } from '../../hooks/useAgency';
import { useList, useRecord } from '../../hooks/useQueries';
import { api } from '../../services/api';
import { downloadExport } from './downloadExport';
import { ExportCard } from './ExportCard';

function Actions({ batch }: { batch: PayrollExport }) {
  return (
    <>
      {batch.kind === 'expenses' && !batch.paidAt && (
        <ConfirmButton
          size="xs"
          label="Mark paid"
          aria-label={`Mark paid: export ${batch.number}`}
          question={`Has export ${batch.number} been paid?`}
          consequence="Each of its expenses will show as paid, and its claimant is told. This can’t be undone."
          action={() => api.post(`/admin/payroll/exports/${batch.id}/paid`)}
        />
      )}
      <ActionButton
        size="xs"
        variant="light"
        leftSection={<Download size={14} />}
        aria-label={`Download export ${batch.number}`}
        action={() => downloadExport(batch)}
      >
        Download
      </ActionButton>
    </>
  );
}

function Status({ batch }: { batch: PayrollExport }) {
  const format = useFormat();
  if (batch.kind === 'timesheets') return <Badge color="green">Exported</Badge>;
  if (!batch.paidAt) return <Badge color="amber">Not marked paid</Badge>;
  return <Badge color="green">Paid {format.day(batch.paidAt, 'medium')}</Badge>;
}

export function ExportsPanel() {
  const format = useFormat();
  const waiting = useRecord<Unexported>('/admin/payroll/waiting');
  const batches = useList<PayrollExport>('/admin/payroll/exports');

  return (
    <Stack>
      <Loaded query={waiting}>
        {counts => (
          <SimpleGrid cols={{ base: 1, md: 2 }}>
            <ExportCard
              kind="timesheets"
              title="Employees’ approved timesheets"
              waiting={counts.timesheets}
            />
            <ExportCard
              kind="expenses"
              title="Everyone’s approved expenses"
              waiting={counts.expenses}
            />
          </SimpleGrid>
        )}
      </Loaded>
      <PagedTable
        list={batches}
        columns={{
          Export: batch => batch.number,
          Contents: batch => (
            <TwoLines
              main={`${batch.kind === 'expenses' ? 'Expenses' : 'Timesheets'}: ${batch.rowCount}`}
              detail={`Up to ${format.date(batch.upTo, 'medium')}`}
            />
          ),
          Made: batch => (
            <TwoLines
              main={format.moment(batch.exportedAt)}
              detail={fullName(batch.exportedBy)}
            />
          ),
          Status: batch => <Status batch={batch} />,
        }}
        actions={batch => <Actions batch={batch} />}
        empty="No exports yet. Each one is kept here, to download again."
      />
    </Stack>
  );
}
