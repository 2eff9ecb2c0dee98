import { Alert, Button, Group, Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { ApiError } from '@rotalight/core/api/ApiError';
import { useState, type ReactNode } from 'react';
import { useWrite } from '../hooks/useWrite';
import { wordError } from '../services/messages';

export type FormProps<Values> = {
  form: UseFormReturnType<Values>;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit: (values: Values) => Promise<unknown>;
  onCancel?: () => void;
  children: ReactNode;
};

/** The server checks the values. Name each field as it does, and its errors show there. */
export function Form<Values extends object>({
  form,
  submitLabel,
  isDestructive,
  onSubmit,
  onCancel,
  children,
}: FormProps<Values>) {
  const [failure, setFailure] = useState<string | null>(null);

  const { mutate, isPending } = useWrite(onSubmit, error => {
    const refused = Object.entries(
      (error instanceof ApiError && error.body.fields) || {},
    );
    const onForm = refused.filter(
      ([name]) => form.getInputProps(name).value !== undefined,
    );
    form.setErrors(Object.fromEntries(refused));
    if (refused.length === 0 || onForm.length < refused.length)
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
              Cancel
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
