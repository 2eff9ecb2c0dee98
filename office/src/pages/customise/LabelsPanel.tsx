import { Pagination, Stack, Text, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  defaultLabels,
  isLabelKey,
  type LabelKey,
} from '@rotalight/core/labels/defaults';
import { labelProblem, resolveLabels } from '@rotalight/core/labels/resolve';
import { useState } from 'react';
import { DialogButton } from '../../components/DialogButton';
import { FormDialog } from '../../components/FormDialog';
import { RowsTable } from '../../components/RowsTable';
import { SearchBox } from '../../components/SearchBox';
import { useAgency } from '../../hooks/useAgency';
import { saveConfig } from './saveConfig';

const PAGE_ROWS = 50;
const keys = Object.keys(defaultLabels).filter(isLabelKey);
const standard = resolveLabels({});

function RenameDialog({
  labelKey,
  onClose,
}: {
  labelKey: LabelKey;
  onClose: () => void;
}) {
  const { labels } = useAgency().config;
  const form = useForm({
    initialValues: { wording: labels[labelKey] || defaultLabels[labelKey] },
    validate: { wording: wording => labelProblem(labelKey, wording) },
  });
  return (
    <FormDialog
      title="Rename a label"
      form={form}
      submitLabel="Save"
      onSubmit={({ wording }) =>
        saveConfig({ labels: { [labelKey]: wording } })
      }
      onClose={onClose}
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
  const shown = resolveLabels(useAgency().config.labels);
  const [{ search, page }, setView] = useState({ search: '', page: 1 });
  const found = keys.filter(key =>
    `${shown[key]}\n${standard[key]}`
      .toLowerCase()
      .includes(search.toLowerCase()),
  );

  return (
    <Stack>
      <Text c="dimmed">
        The names of things come first. Rename one, and every title, button and
        message follows.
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
          'On the phone': ({ id }) => shown[id],
          'Standard wording': ({ id }) => (
            <Text size="sm" c="dimmed">
              {shown[id] === standard[id] ? 'The same' : standard[id]}
            </Text>
          ),
        }}
        actions={({ id }) => (
          <DialogButton
            size="xs"
            variant="light"
            aria-label={`Rename ${shown[id]}`}
            dialog={close => <RenameDialog labelKey={id} onClose={close} />}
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
