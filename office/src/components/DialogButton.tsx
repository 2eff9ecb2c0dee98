import { Button, type ButtonProps } from '@mantine/core';
import { useDidUpdate, useDisclosure } from '@mantine/hooks';
import { useRef, type ReactNode } from 'react';
import { CloseDialogContext } from '../hooks/useCloseDialog';

type Props = ButtonProps & { dialog: ReactNode; onOpen?: () => void };

/** Its dialog is mounted only while it is open, so a form always starts afresh. */
export function DialogButton({ dialog, onOpen, ...props }: Props) {
  const [isOpen, { open, close }] = useDisclosure(false, { onOpen });
  const button = useRef<HTMLButtonElement>(null);

  useDidUpdate(() => {
    if (!isOpen) button.current?.focus();
  }, [isOpen]);

  return (
    <>
      <Button {...props} ref={button} aria-haspopup="dialog" onClick={open} />
      {isOpen && (
        <CloseDialogContext value={close}>{dialog}</CloseDialogContext>
      )}
    </>
  );
}
