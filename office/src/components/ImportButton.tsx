import { Anchor, FileInput, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  importTemplates,
  type ImportResult,
} from '@rotalight/core/imports/schemas';
import { Upload } from 'react-feather';
import { api } from '../services/api';
import { showDone } from '../services/messages';
import { saveFile } from '../services/saveFile';
import { DialogButton } from './DialogButton';
import { FormDialog } from './FormDialog';

type Props = { kind: keyof typeof importTemplates };

function ImportDialog({ kind, onClose }: Props & { onClose: () => void }) {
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
      onSubmit={submit}
      onClose={onClose}
    >
      <Text>
        Fill in{' '}
        <Anchor
          component="button"
          type="button"
          underline="always"
          onClick={() => saveFile(`${kind}.csv`, importTemplates[kind])}
        >
          the template
        </Anchor>{' '}
        and save it as CSV. If any row is wrong, nothing is imported.
      </Text>
      <FileInput
        label="CSV file"
        placeholder="Choose a file"
        accept=".csv,.tsv,.txt"
        {...form.getInputProps('file')}
      />
    </FormDialog>
  );
}

export function ImportButton({ kind }: Props) {
  return (
    <DialogButton
      variant="light"
      leftSection={<Upload size={16} />}
      dialog={close => <ImportDialog kind={kind} onClose={close} />}
    >
      Import
    </DialogButton>
  );
}
