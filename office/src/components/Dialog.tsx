import { Modal, type ModalProps } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useRef, useState, type ReactNode } from 'react';
import { useCloseDialog } from '../hooks/useCloseDialog';

export type DialogProps = {
  title: string;
  size?: ModalProps['size'];
  children: ReactNode;
};

export function Dialog({
  hasUnsavedWork,
  ...modal
}: DialogProps & { hasUnsavedWork?: boolean }) {
  const ref = useRef<HTMLDivElement>(null);
  // Of two open dialogs, Escape closes only the one that had the focus last.
  const [isOnTop, setIsOnTop] = useState(true);
  useWindowEvent('focusin', () =>
    setIsOnTop(Boolean(ref.current?.contains(document.activeElement))),
  );

  return (
    <Modal
      {...modal}
      ref={ref}
      opened
      closeOnEscape={isOnTop && !hasUnsavedWork}
      closeOnClickOutside={false}
      onClose={useCloseDialog()}
    />
  );
}
