import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type {
  Conversation,
  NewConversation,
} from '@rotalight/core/chat/schemas';
import { useNavigate } from 'react-router';
import { FormDialog } from '../../components/FormDialog';
import { api } from '../../services/api';

export function NewConversationDialog({ beside }: { beside: Conversation }) {
  const navigate = useNavigate();
  const form = useForm({ initialValues: { userId: beside.userId, title: '' } });

  async function start(values: NewConversation) {
    const { id } = await api.post<Conversation>('/admin/conversations', values);
    await navigate(`?conversation=${id}`);
  }

  return (
    <FormDialog
      title={`New conversation with ${beside.workerName}`}
      form={form}
      submitLabel="Start"
      onSubmit={start}
    >
      <TextInput
        label="Title"
        description="The worker sees it in their list, such as Payroll."
        required
        data-autofocus
        {...form.getInputProps('title')}
      />
    </FormDialog>
  );
}
