import { Button, type ButtonProps } from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { useRef, useState, type ReactNode } from 'react';

type Props = ButtonProps & { dialog: (close: () => void) => ReactNode };

/** Its dialog exists only while it is open, so a form always starts afresh. */
export function DialogButton({ dialog, ...props }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const button = useRef<HTMLButtonElement>(null);

  useDidUpdate(() => {
    if (!isOpen) button.current?.focus();
  }, [isOpen]);

  return (
    <>
      <Button {...props} ref={button} onClick={() => setIsOpen(true)} />
      {isOpen && dialog(() => setIsOpen(false))}
    </>
  );
}
