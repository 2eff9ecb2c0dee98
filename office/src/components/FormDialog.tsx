import { Modal, type ModalProps } from '@mantine/core';
import { Form, type FormProps } from './Form';

type Props<Values> = Omit<FormProps<Values>, 'onCancel'> & {
  title: string;
  size?: ModalProps['size'];
  onClose: () => void;
};

/** A form in a dialog, which closes once the server has taken it. */
export function FormDialog<Values extends object>({
  title,
  size,
  onClose,
  onSubmit,
  ...props
}: Props<Values>) {
  return (
    <Modal
      opened
      title={title}
      size={size}
      onClose={onClose}
      closeOnClickOutside={false}
      closeOnEscape={!props.form.isDirty()}
    >
      <Form
        {...props}
        onSubmit={values => onSubmit(values).then(onClose)}
        onCancel={onClose}
      />
    </Modal>
  );
}
