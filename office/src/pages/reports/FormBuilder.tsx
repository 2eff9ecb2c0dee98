import { Button, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import {
  MOST_FIELDS,
  type FormDesign,
  type ReportField,
  type ReportForm,
} from '@rotalight/core/reports/forms';
import { Plus } from 'react-feather';
import { v4 as uuid } from 'uuid';
import { FormDialog } from '../../components/FormDialog';
import { api } from '../../services/api';
import { showDone } from '../../services/messages';
import { QuestionEditor } from './QuestionEditor';

function newQuestion(): ReportField {
  return {
    key: `q-${uuid()}`,
    label: '',
    type: 'shortText',
    required: false,
    options: [],
  };
}

export function FormBuilder({ edited }: { edited?: ReportForm }) {
  const form = useForm<FormDesign>({
    initialValues: edited ?? { title: '', fields: [newQuestion()] },
  });
  const { fields } = form.values;

  async function save(design: FormDesign) {
    if (edited) await api.put(`/admin/report-forms/${edited.id}`, design);
    else await api.post('/admin/report-forms', design);
    showDone(`${design.title} is saved.`);
  }

  return (
    <FormDialog
      title={edited ? 'Edit form' : 'New form'}
      size="xl"
      form={form}
      submitLabel="Save form"
      onSubmit={save}
    >
      <TextInput
        label="Title"
        required
        data-autofocus
        {...form.getInputProps('title')}
      />
      {fields.map((question, index) => (
        <QuestionEditor key={question.key} form={form} index={index} />
      ))}
      {fields.length < MOST_FIELDS && (
        <Button
          variant="light"
          leftSection={<Plus size={16} />}
          onClick={() => form.insertListItem('fields', newQuestion())}
        >
          Add a question
        </Button>
      )}
      {edited && (
        <Text size="sm" c="dimmed">
          Reports that are already filled in keep the questions that they had.
        </Text>
      )}
    </FormDialog>
  );
}
