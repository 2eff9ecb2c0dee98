import { notifications } from '@mantine/notifications';

export function wordError(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function show(color: string, message: string) {
  notifications.show({
    color,
    message,
    closeButtonProps: { 'aria-label': 'Dismiss' },
  });
}

export const showDone = (message: string) => show('green', message);
export const showError = (error: unknown) => show('red', wordError(error));
