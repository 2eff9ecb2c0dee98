import { Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { Review } from '@rotalight/core/api/review';
import { api } from '../services/api';
import { ActionButton } from './ActionButton';
import { DialogButton } from './DialogButton';
import { FormDialog } from './FormDialog';

type Props = {
  /** Where the decision is posted. */
  path: string;
  /** What is being decided: "Ana Silva’s timesheet". */
  subject: string;
};

/** Approve, or reject with a reason. */
export function ReviewButtons({ path, subject }: Props) {
  const form = useForm({ initialValues: { reason: '' } });
  const decide = (review: Review) => api.post(path, review);

  const rejection = (close: () => void) => (
    <FormDialog
      title={`Reject ${subject}`}
      form={form}
      submitLabel="Reject"
      isDestructive
      onSubmit={({ reason }) => decide({ decision: 'rejected', reason })}
      onClose={close}
    >
      <Textarea
        label="Reason"
        description="The worker will see this."
        required
        data-autofocus
        {...form.getInputProps('reason')}
      />
    </FormDialog>
  );

  return (
    <>
      <ActionButton
        size="xs"
        aria-label={`Approve ${subject}`}
        action={() => decide({ decision: 'approved' })}
      >
        Approve
      </ActionButton>
      <DialogButton
        size="xs"
        variant="light"
        color="red"
        aria-label={`Reject ${subject}`}
        dialog={rejection}
      >
        Reject
      </DialogButton>
    </>
  );
}
