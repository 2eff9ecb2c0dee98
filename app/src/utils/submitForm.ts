import { ApiError } from '@rotalight/core/api/ApiError';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

/**
 * The action for a form's button. A field that the server refuses shows its
 * message beside it; any other failure is left to the button to show.
 */
export function submitForm<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
): () => Promise<void> {
  return form.handleSubmit(async values => {
    try {
      await save(values);
    } catch (error) {
      const fields = error instanceof ApiError ? error.body.fields : undefined;
      const onForm = Object.entries(fields ?? {}).filter(
        ([name]) => form.getValues(name as Path<Input>) !== undefined,
      );
      if (onForm.length === 0) throw error;
      onForm.forEach(([name, message], index) =>
        form.setError(
          name as Path<Input>,
          { message },
          { shouldFocus: index === 0 },
        ),
      );
    }
  });
}
