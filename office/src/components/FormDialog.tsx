import { useCloseDialog } from '../hooks/useCloseDialog';
import { Dialog, type DialogProps } from './Dialog';
import { Form, type FormProps } from './Form';

type Props<Values> = DialogProps & Omit<FormProps<Values>, 'onCancel'>;

/** A form in a dialog, which closes once the server has taken it. */
export function FormDialog<Values extends object>({
  title,
  size,
  onSubmit,
  ...props
}: Props<Values>) {
  const close = useCloseDialog();
  return (
    <Dialog title={title} size={size} hasUnsavedWork={props.form.isDirty()}>
      <Form
        {...props}
        onSubmit={values => onSubmit(values).then(close)}
        onCancel={close}
      />
    </Dialog>
  );
}
