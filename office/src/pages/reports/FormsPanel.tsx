import { Badge } from '@mantine/core';
import type { ReportForm } from '@rotalight/core/reports/forms';
import { ActionButton } from '../../components/ActionButton';
import { DialogButton } from '../../components/DialogButton';
import { PagedTable } from '../../components/PagedTable';
import { useList } from '../../hooks/useQueries';
import { api } from '../../services/api';
import { FormBuilder } from './FormBuilder';

function FormActions({ form }: { form: ReportForm }) {
  const { id, title, isWithdrawn } = form;
  const change = isWithdrawn ? 'Restore' : 'Withdraw';
  return (
    <>
      <DialogButton
        size="xs"
        variant="light"
        aria-label={`Edit ${title}`}
        dialog={<FormBuilder edited={form} />}
      >
        Edit
      </DialogButton>
      <ActionButton
        size="xs"
        variant="light"
        color={isWithdrawn ? undefined : 'red'}
        aria-label={`${change} ${title}`}
        action={() =>
          api.patch(`/admin/report-forms/${id}`, { isWithdrawn: !isWithdrawn })
        }
      >
        {change}
      </ActionButton>
    </>
  );
}

export function FormsPanel() {
  const list = useList<ReportForm>('/admin/report-forms');
  return (
    <PagedTable
      list={list}
      empty="There are no forms yet. Make one with New form."
      columns={{
        Form: form => form.title,
        Questions: form => form.fields.length,
        Status: ({ isWithdrawn }) => (
          <Badge color={isWithdrawn ? 'grey' : 'green'}>
            {isWithdrawn ? 'Withdrawn' : 'In use'}
          </Badge>
        ),
      }}
      actions={form => <FormActions form={form} />}
    />
  );
}
