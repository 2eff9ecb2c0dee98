import { Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  importTemplates,
  type ImportResult,
} from '@rotalight/core/imports/schemas';
import { Upload } from 'react-feather';
import { api } from '../services/api';
import { showDone } from '../services/messages';
import { CsvInput } from './CsvInput';
import { DialogButton } from './DialogButton';
import { FormDialog } from './FormDialog';

type Props = { kind: keyof typeof importTemplates };

function ImportDialog({ kind }: Props) {
  const form = useForm<{ file: File | null }>({
    initialValues: { file: null },
  });

  async function submit({ file }: { file: File | null }) {
    if (!file) throw new Error('Choose a CSV file first.');
    const { created, ignoredColumns } = await api.postCsv<ImportResult>(
      `/admin/imports/${kind}`,
      file,
    );
    const unused = ignoredColumns
      ? ` Columns not used: ${ignoredColumns.join(', ')}.`
      : '';
    showDone(`Rows imported: ${created}.${unused}`);
  }

  return (
    <FormDialog
      title={`Import ${kind}`}
      size="lg"
      form={form}
      submitLabel="Import"
      // A browser won't read a file again once it is corrected: it has to be chosen afresh.
      onSubmit={values => submit(values).finally(form.reset)}
    >
      <CsvInput
        label="CSV file"
        templateName={`${kind}.csv`}
        template={importTemplates[kind]}
        {...form.getInputProps('file')}
      />
      {kind === 'shifts' && (
        <Text size="sm" c="dimmed">
          Every row adds a shift, so import a file only once.
        </Text>
      )}
    </FormDialog>
  );
}

export function ImportButton({ kind }: Props) {
  return (
    <DialogButton
      variant="light"
      leftSection={<Upload size={16} />}
      dialog={<ImportDialog kind={kind} />}
    >
      Import
    </DialogButton>
  );
}
