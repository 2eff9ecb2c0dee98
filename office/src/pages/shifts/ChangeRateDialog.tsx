import { Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { RotaShift } from '@rotalight/core/shifts/rota';
import { FormDialog } from '../../components/FormDialog';
import { api } from '../../services/api';
import { RateFields } from './RateFields';

export function ChangeRateDialog({ shift }: { shift: RotaShift }) {
  const { id, payRate, rateUnit } = shift;
  const form = useForm({ initialValues: { payRate, rateUnit } });
  return (
    <FormDialog
      title="Change rate"
      form={form}
      submitLabel="Save"
      onSubmit={rate => api.patch(`/admin/shifts/${id}`, rate)}
    >
      <RateFields form={form} />
      <Text size="sm" c="dimmed">
        The worker will be told. A timesheet that is already approved keeps its
        rate.
      </Text>
    </FormDialog>
  );
}
