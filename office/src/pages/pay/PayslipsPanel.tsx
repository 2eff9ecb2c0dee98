import { Group, Stack } from '@mantine/core';
import { describePeriod } from '@rotalight/core/pay/period';
import type { PayRecord } from '@rotalight/core/pay/schemas';
import { fullName } from '@rotalight/core/staff/user';
import { useState } from 'react';
import { Upload } from 'react-feather';
import { ConfirmButton } from '../../components/ConfirmButton';
import { DialogButton } from '../../components/DialogButton';
import { FileButton } from '../../components/FileButton';
import { PagedTable } from '../../components/PagedTable';
import { SearchBox } from '../../components/SearchBox';
import { useFormat } from '../../hooks/useAgency';
import { useList } from '../../hooks/useQueries';
import { api } from '../../services/api';
import { PayRunDialog } from './PayRunDialog';

export function PayslipsPanel() {
  const format = useFormat();
  const [search, setSearch] = useState('');
  const payslips = useList<PayRecord>('/admin/pay', {
    kind: 'payslip',
    search,
  });

  return (
    <Stack>
      <Group justify="space-between">
        <SearchBox label="Search by name" onSearch={setSearch} />
        <DialogButton
          leftSection={<Upload size={16} />}
          dialog={<PayRunDialog />}
        >
          Add a pay run
        </DialogButton>
      </Group>
      <PagedTable
        list={payslips}
        columns={{
          Worker: payslip => fullName(payslip.user),
          Period: payslip => describePeriod(format, payslip),
          Gross: payslip => format.money(payslip.gross),
          Deductions: payslip => format.money(payslip.deductions),
          Net: payslip => format.money(payslip.net),
        }}
        actions={payslip => (
          <>
            <FileButton fileId={payslip.documentFileId} title="Payslip" />
            <ConfirmButton
              size="xs"
              variant="light"
              color="red"
              label="Remove"
              aria-label={`Remove ${fullName(payslip.user)}’s payslip`}
              question={`Remove ${fullName(payslip.user)}’s payslip?`}
              consequence={`They will no longer see it, and you can add another for ${describePeriod(format, payslip)}.`}
              action={() => api.delete(`/admin/payslips/${payslip.id}`)}
            />
          </>
        )}
        empty={
          search
            ? 'Nobody of that name has a payslip.'
            : 'No payslips yet. Add a pay run once your payroll has made them.'
        }
      />
    </Stack>
  );
}
