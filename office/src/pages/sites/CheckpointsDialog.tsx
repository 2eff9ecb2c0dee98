import { Button, Stack, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { Checkpoint, Site } from '@rotalight/core/sites/schemas';
import { Printer } from 'react-feather';
import { ConfirmButton } from '../../components/ConfirmButton';
import { Dialog } from '../../components/Dialog';
import { Form } from '../../components/Form';
import { PagedTable } from '../../components/PagedTable';
import { useList, useWholeList } from '../../hooks/useQueries';
import { api } from '../../services/api';
import { CodeSheet } from './CodeSheet';

export function CheckpointsDialog({ site }: { site: Site }) {
  const path = `/admin/sites/${site.id}/checkpoints`;
  const list = useList<Checkpoint>(path);
  const checkpoints = useWholeList<Checkpoint>(path);
  const form = useForm({ initialValues: { label: '' } });

  return (
    <Dialog size="lg" title={`Checkpoints at ${site.name}`}>
      <Stack>
        <Form
          form={form}
          submitLabel="Add"
          onSubmit={values => api.post(path, values).then(form.reset)}
        >
          <TextInput
            label="New checkpoint"
            placeholder="Loading bay"
            required
            data-autofocus
            {...form.getInputProps('label')}
          />
        </Form>
        {checkpoints.length > 0 && (
          <>
            <Button
              variant="light"
              leftSection={<Printer size={16} />}
              onClick={() => print()}
            >
              Print the QR codes
            </Button>
            <CodeSheet site={site} checkpoints={checkpoints} />
          </>
        )}
        <PagedTable
          list={list}
          columns={{ Checkpoint: checkpoint => checkpoint.label }}
          actions={({ id, label }) => (
            <ConfirmButton
              size="xs"
              variant="light"
              color="red"
              label="Remove"
              question={`Remove ${label}?`}
              consequence="It leaves every shift at this site. Past scans are kept."
              action={() => api.delete(`/admin/checkpoints/${id}`)}
            />
          )}
          empty="No checkpoints yet. Each one gets a QR code for workers to scan."
        />
      </Stack>
    </Dialog>
  );
}
