import { Text, type ButtonProps } from '@mantine/core';
import { useForm } from '@mantine/form';
import { DialogButton } from './DialogButton';
import { FormDialog } from './FormDialog';

type Props = Omit<ButtonProps, 'children'> & {
  label: string;
  question: string;
  consequence: string;
  action: () => Promise<unknown>;
};

/** Asks before an action that can't be undone. */
export function ConfirmButton({
  label,
  question,
  consequence,
  action,
  ...button
}: Props) {
  const form = useForm({ initialValues: {} });
  return (
    <DialogButton
      {...button}
      dialog={
        <FormDialog
          title={question}
          form={form}
          submitLabel={label}
          isDestructive={button.color === 'red'}
          onSubmit={action}
        >
          <Text>{consequence}</Text>
        </FormDialog>
      }
    >
      {label}
    </DialogButton>
  );
}
