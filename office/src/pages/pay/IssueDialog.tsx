import { Group, Progress, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { hasCode } from '@rotalight/core/api/ApiError';
import type { InvoiceDue, InvoicePeriod } from '@rotalight/core/pay/invoices';
import { FormDialog } from '../../components/FormDialog';
import { api } from '../../services/api';
import { showDone } from '../../services/messages';
import { useOneByOne } from './useOneByOne';

type Props = { title: string; due: InvoiceDue[] };

export function IssueDialog({ title, due }: Props) {
  const dates = due.flatMap(each => [each.firstDate, each.lastDate]).sort();
  const form = useForm<InvoicePeriod>({
    initialValues: { from: dates.at(0) ?? '', to: dates.at(-1) ?? '' },
  });
  const { percent, forEach } = useOneByOne();

  async function issueEach(period: InvoicePeriod) {
    let issued = 0;
    await forEach(due, async ({ id: userId }) => {
      try {
        await api.post('/admin/invoices', { userId, ...period });
        issued++;
      } catch (error) {
        // They worked outside the period, or another coordinator was first.
        if (!hasCode(error, 'nothing_to_invoice')) throw error;
      }
    });
    if (issued === 0)
      throw new Error('Nothing in this period is left to invoice.');
    showDone(`Invoices issued: ${issued}.`);
  }

  return (
    <FormDialog
      title={title}
      form={form}
      submitLabel="Issue"
      onSubmit={issueEach}
    >
      <Text>
        An invoice takes a subcontractor’s approved timesheets from this period.
        Once issued, it can’t be changed.
      </Text>
      <Group grow align="flex-start">
        <TextInput
          type="date"
          label="From"
          required
          data-autofocus
          {...form.getInputProps('from')}
        />
        <TextInput
          type="date"
          label="To"
          required
          {...form.getInputProps('to')}
        />
      </Group>
      {percent !== null && <Progress aria-label="Issuing" value={percent} />}
    </FormDialog>
  );
}
