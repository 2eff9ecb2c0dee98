import {
  Fieldset,
  SimpleGrid,
  Stack,
  Textarea,
  TextInput,
} from '@mantine/core';
import { useForm } from '@mantine/form';
import type { NewsDraft } from '@rotalight/core/news/schemas';
import { FormDialog } from '../../components/FormDialog';
import { api } from '../../services/api';
import { NewsPreview } from './NewsPreview';

export function PublishDialog() {
  const form = useForm<NewsDraft>({ initialValues: { title: '', body: '' } });
  return (
    <FormDialog
      title="Write news"
      size={920}
      form={form}
      submitLabel="Publish to all staff"
      onSubmit={draft => api.post('/admin/news', draft)}
    >
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <Stack>
          <TextInput
            label="Title"
            required
            data-autofocus
            {...form.getInputProps('title')}
          />
          <Textarea
            label="Text"
            required
            description="Write **bold**, # a heading, - a list and [a link](https://example.com). Only https, mailto and tel links open, and pictures aren’t shown."
            autosize
            minRows={10}
            {...form.getInputProps('body')}
          />
        </Stack>
        <Fieldset legend="Preview" miw={0}>
          <NewsPreview {...form.values} />
        </Fieldset>
      </SimpleGrid>
    </FormDialog>
  );
}
