import { Alert, Button, Group, Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { hasCode } from '@rotalight/core/api/ApiError';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../hooks/useWrite';
import { wordError } from '../services/messages';

export type FormProps<Values> = {
  form: UseFormReturnType<Values>;
  submitLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onSubmit: (values: Values) => Promise<unknown>;
  onCancel?: () => void;
  children: ReactNode;
};

/** A problem with one entry of a list, such as `alertEmails.2`, is the list's. */
function refusedFields(error: unknown) {
  const fields = (hasCode(error, 'invalid') && error.body.fields) || {};
  return Object.fromEntries(
    Object.entries(fields).map(([name, problem]) => [
      name.replace(/\.\d+$/, ''),
      problem,
    ]),
  );
}

/** The server checks the values. Name each field as it does, and its errors show there. */
export function Form<Values extends object>({
  form,
  submitLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onSubmit,
  onCancel,
  children,
}: FormProps<Values>) {
  const [failure, setFailure] = useState<string | null>(null);

  const { mutate, isPending } = useWrite(onSubmit, error => {
    const refused = refusedFields(error);
    const names = Object.keys(refused);
    const isOnForm = (name: string) =>
      form.getInputProps(name).value !== undefined;
    const first = names.find(isOnForm);

    form.setErrors(refused);
    if (first) form.getInputNode(first)?.focus();
    if (names.length === 0 || !names.every(isOnForm))
      setFailure(wordError(error));
  });

  function submit(values: Values) {
    setFailure(null);
    mutate(values);
  }

  return (
    <form
      onSubmit={event => {
        // React passes a dialog's events on to a form that lies behind it.
        event.stopPropagation();
        form.onSubmit(submit)(event);
      }}
    >
      <Stack>
        {children}
        {failure && (
          <Alert color="red" style={{ whiteSpace: 'pre-line' }}>
            {failure}
          </Alert>
        )}
        <Group justify="flex-end" gap="sm">
          {onCancel && (
            <Button variant="default" onClick={onCancel}>
              {cancelLabel}{' '}
            </Button>
          )}
          <Button
            type="submit"
            color={isDestructive ? 'red' : undefined}
            loading={isPending}
          >
            {submitLabel}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
