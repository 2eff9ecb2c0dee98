import { Textarea, type ButtonProps } from '@mantine/core';
import { useForm } from '@mantine/form';
import { DialogButton } from '../../components/DialogButton';
import { FormDialog } from '../../components/FormDialog';
import { api } from '../../services/api';

type Props = Omit<ButtonProps, 'children'> & {
  label: string;
  /** Who or what is acted on. */
  subject: string;
  hint: string;
  /** Where the note is posted. */
  path: string;
};

/** An action that is recorded with the coordinator's note. */
export function NoteButton({ label, subject, hint, path, ...button }: Props) {
  const form = useForm({ initialValues: { note: '' } });
  const title = `${label}: ${subject}`;

  const dialog = (close: () => void) => (
    <FormDialog
      title={title}
      form={form}
      submitLabel={label}
      onSubmit={values => api.post(path, values)}
      onClose={close}
    >
      <Textarea
        label="Note"
        description={hint}
        required
        data-autofocus
        {...form.getInputProps('note')}
      />
    </FormDialog>
  );
  return (
    <DialogButton {...button} aria-label={title} dialog={dialog}>
      {label}
    </DialogButton>
  );
}
