import { createContext, useContext } from 'react';

export const CloseDialogContext = createContext<(() => void) | null>(null);

export function useCloseDialog() {
  const close = useContext(CloseDialogContext);
  if (!close) throw new Error('A dialog is opened by a DialogButton.');
  return close;
}
