import { Card, Group, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  MOST_EXPORT_ROWS,
  type NewExport,
  type PayrollExport,
} from '@rotalight/core/pay/exports';
import { DialogButton } from '../../components/DialogButton';
import { FormDialog } from '../../components/FormDialog';
import { useToday } from '../../hooks/useAgency';
import { api } from '../../services/api';
import { downloadExport } from './downloadExport';

type Props = { kind: NewExport['kind']; title: string; waiting: number };

function ExportDialog({ kind, waiting }: Props) {
  const today = useToday();
  const form = useForm<NewExport>({
    initialValues: { kind, upTo: today },
  });

  async function submit(request: NewExport) {
    await downloadExport(
      await api.post<PayrollExport>('/admin/payroll/exports', request),
    );
  }

  return (
    <FormDialog
      title={`Export ${kind}`}
      form={form}
      submitLabel="Export"
      onSubmit={submit}
    >
      <Text>
        Each goes into one export only. Any that you approve later will be in
        the next.
        {waiting > MOST_EXPORT_ROWS &&
          ' An export holds 20,000 at most, so export again for the rest.'}
      </Text>
      <TextInput
        type="date"
        label="Up to and including"
        required
        data-autofocus
        {...form.getInputProps('upTo')}
      />
    </FormDialog>
  );
}

export function ExportCard(props: Props) {
  const { kind, title, waiting } = props;
  return (
    <Card>
      <Group justify="space-between">
        <div>
          <Text size="sm" c="dimmed">
            {title}
          </Text>
          <Text size="xl" fw={600}>
            {waiting || 'None'} to export
          </Text>
        </div>
        <DialogButton
          disabled={waiting === 0}
          dialog={<ExportDialog {...props} />}
        >
          Export {kind}
        </DialogButton>
      </Group>
    </Card>
  );
}
