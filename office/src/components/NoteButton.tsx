import { Textarea, type ButtonProps } from '@mantine/core';
import { useForm } from '@mantine/form';
import { DialogButton } from './DialogButton';
import { FormDialog } from './FormDialog';

const fieldLabels = { note: 'Note', reason: 'Reason' };

type Props = Omit<ButtonProps, 'children'> & {
  label: string;
  title: string;
  /** What the server calls the words. */
  field: keyof typeof fieldLabels;
  hint: string;
  onOpen?: () => void;
  action: (words: string) => Promise<unknown>;
};

/** An action that is recorded with the coordinator's own words. */
export function NoteButton({
  label,
  title,
  field,
  hint,
  action,
  ...button
}: Props) {
  const form = useForm({ initialValues: { note: '', reason: '' } });
  return (
    <DialogButton
      {...button}
      aria-label={title}
      dialog={
        <FormDialog
          title={title}
          form={form}
          submitLabel={label}
          isDestructive={button.color === 'red'}
          onSubmit={values => action(values[field])}
        >
          <Textarea
            label={fieldLabels[field]}
            description={hint}
            required
            data-autofocus
            {...form.getInputProps(field)}
          />
        </FormDialog>
      }
    >
      {label}
    </DialogButton>
  );
}
