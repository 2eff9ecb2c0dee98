import { Button, type ButtonProps } from '@mantine/core';
import { useWrite } from '../hooks/useWrite';

/** A button that writes, and spins until the page shows the result. */
export function ActionButton({
  action,
  ...button
}: ButtonProps & { action: () => Promise<unknown> }) {
  const { mutate, isPending } = useWrite(action);
  return <Button {...button} loading={isPending} onClick={() => mutate()} />;
}
