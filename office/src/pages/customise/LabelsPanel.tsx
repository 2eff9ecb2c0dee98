import { Pagination, Stack, Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { configChangeSchema } from '@rotalight/core/agency/schemas';
import {
  defaultLabels,
  isLabelKey,
  type LabelKey,
} from '@rotalight/core/labels/defaults';
import { resolveLabels } from '@rotalight/core/labels/resolve';
import { useState } from 'react';
import { DialogButton } from '../../components/DialogButton';
import { FormDialog } from '../../components/FormDialog';
import { RowsTable } from '../../components/RowsTable';
import { SearchBox } from '../../components/SearchBox';
import { useAgency } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { saveConfig } from './saveConfig';

const PAGE_ROWS = 50;
const keys = Object.keys(defaultLabels).filter(isLabelKey);
const standard = resolveLabels({});

function RenameDialog({ labelKey }: { labelKey: LabelKey }) {
  const { labels } = useAgency().config;
  const changeTo = (wording: string) => ({ labels: { [labelKey]: wording } });
  const form = useForm({
    initialValues: { wording: labels[labelKey] || defaultLabels[labelKey] },
    validate: {
      wording: wording =>
        configChangeSchema.safeParse(changeTo(wording)).error?.issues[0]
          ?.message,
    },
  });
  return (
    <FormDialog
      title="Rename a label"
      form={form}
      submitLabel="Save"
      onSubmit={({ wording }) => saveConfig(changeTo(wording))}
    >
      <Textarea
        label="Wording"
        description="The app fills in what is in curly brackets. Leave this blank for the standard wording."
        autosize
        data-autofocus
        {...form.getInputProps('wording')}
      />
    </FormDialog>
  );
}

export function LabelsPanel() {
  const t = useLabels();
  const [{ search, page }, setView] = useState({ search: '', page: 1 });
  const found = keys.filter(key =>
    `${t(key)}\n${standard[key]}`.toLowerCase().includes(search.toLowerCase()),
  );

  return (
    <Stack>
      <Text c="dimmed">
        The names of things come first. Rename one and its plural, and every
        title, button and message follows.
      </Text>
      <SearchBox
        label="Search the labels"
        onSearch={words => setView({ search: words, page: 1 })}
      />
      <RowsTable
        rows={found
          .slice((page - 1) * PAGE_ROWS, page * PAGE_ROWS)
          .map(id => ({ id }))}
        columns={{
          'On the phone': ({ id }) => t(id),
          'Standard wording': ({ id }) => (
            <Text size="sm" c="dimmed">
              {t(id) === standard[id] ? 'The same' : standard[id]}
            </Text>
          ),
        }}
        actions={({ id }) => (
          <DialogButton
            size="xs"
            variant="light"
            aria-label={`Rename ${t(id)}`}
            dialog={<RenameDialog labelKey={id} />}
          >
            Rename
          </DialogButton>
        )}
        empty="No label matches that."
      />
      <Pagination
        total={Math.ceil(found.length / PAGE_ROWS)}
        value={page}
        onChange={next => setView({ search, page: next })}
        withControls={false}
        hideWithOnePage
      />
    </Stack>
  );
}
