import { Badge, Stack } from '@mantine/core';
import type { InvoiceDue } from '@rotalight/core/pay/invoices';
import { describePeriod } from '@rotalight/core/pay/period';
import type { PayRecord } from '@rotalight/core/pay/schemas';
import { fullName } from '@rotalight/core/staff/user';
import { useState } from 'react';
import { DialogButton } from '../../components/DialogButton';
import { FileButton } from '../../components/FileButton';
import { PagedTable } from '../../components/PagedTable';
import { SearchBox } from '../../components/SearchBox';
import { Section } from '../../components/Section';
import { useFormat } from '../../hooks/useAgency';
import { useList } from '../../hooks/useQueries';
import { IssueDialog } from './IssueDialog';

function IssueButton({ due }: { due: InvoiceDue }) {
  if (!due.hasAddress)
    return <Badge color="amber">No address in their profile</Badge>;

  const title = `Issue ${fullName(due)}’s invoice`;
  return (
    <DialogButton
      size="xs"
      variant="light"
      aria-label={title}
      dialog={<IssueDialog title={title} due={[due]} />}
    >
      Issue
    </DialogButton>
  );
}

function ToInvoice() {
  const format = useFormat();
  const list = useList<InvoiceDue>('/admin/invoices/due');
  const ready = list.data?.filter(due => due.hasAddress) ?? [];

  return (
    <Section
      title="To invoice"
      actions={
        <DialogButton
          disabled={ready.length === 0}
          dialog={
            <IssueDialog title="Issue invoices for all listed" due={ready} />
          }
        >
          Issue for all listed
        </DialogButton>
      }
    >
      <PagedTable
        list={list}
        columns={{
          Subcontractor: fullName,
          Worked: ({ firstDate: periodStart, lastDate: periodEnd }) =>
            describePeriod(format, { periodStart, periodEnd }),
          Timesheets: due => due.timesheetCount,
          'Before VAT': due => format.money(due.gross),
        }}
        actions={due => <IssueButton due={due} />}
        empty="Nothing to invoice. Subcontractors’ timesheets show here once approved."
      />
    </Section>
  );
}

function Issued() {
  const format = useFormat();
  const [search, setSearch] = useState('');
  const list = useList<PayRecord>('/admin/pay', { kind: 'invoice', search });

  return (
    <Section
      title="Issued"
      actions={<SearchBox label="Search by name" onSearch={setSearch} />}
    >
      <PagedTable
        list={list}
        columns={{
          Subcontractor: invoice => fullName(invoice.user),
          Period: invoice => describePeriod(format, invoice),
          Issued: invoice => format.day(invoice.createdAt, 'medium'),
          VAT: invoice => (invoice.vat ? format.money(invoice.vat) : 'None'),
          Total: invoice => format.money(invoice.net),
        }}
        actions={invoice => (
          <FileButton
            fileId={invoice.documentFileId}
            title={`${invoice.invoiceNumber}`}
          />
        )}
        empty={
          search ? 'Nobody of that name has an invoice.' : 'No invoices yet.'
        }
      />
    </Section>
  );
}

export function InvoicesPanel() {
  return (
    <Stack gap="xl">
      <ToInvoice />
      <Issued />
    </Stack>
  );
}
