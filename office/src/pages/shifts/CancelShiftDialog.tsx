import { Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { RotaShift } from '@rotalight/core/shifts/rota';
import { fullName } from '@rotalight/core/staff/user';
import { FormDialog } from '../../components/FormDialog';
import { ShiftLines } from '../../components/ShiftLines';
import { api } from '../../services/api';

export function CancelShiftDialog({ shift }: { shift: RotaShift }) {
  const form = useForm({ initialValues: { reason: '' } });
  return (
    <FormDialog
      title="Cancel this shift for good?"
      form={form}
      submitLabel="Cancel the shift"
      cancelLabel="Keep it"
      isDestructive
      onSubmit={values => api.post(`/admin/shifts/${shift.id}/cancel`, values)}
    >
      <ShiftLines shift={shift} />
      {shift.assignee && (
        <Textarea
          label="Reason"
          description={`${fullName(shift.assignee)} will be told, and will see this.`}
          data-autofocus
          {...form.getInputProps('reason')}
        />
      )}
    </FormDialog>
  );
}
