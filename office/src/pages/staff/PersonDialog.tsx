import { Group, Radio, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { fullName, type User } from '@rotalight/core/staff/user';
import { FormDialog } from '../../components/FormDialog';
import { api } from '../../services/api';

const invitations = {
  staff: { title: 'Invite a worker', path: '/admin/staff' },
  coordinator: { title: 'Add a coordinator', path: '/admin/coordinators' },
};

type Props = { role: User['role']; person?: User };

/** Invites somebody or, given a person, corrects their details. */
export function PersonDialog({ role, person }: Props) {
  const form = useForm({
    initialValues: {
      firstName: '',
      lastName: '',
      email: '',
      employmentType: 'employee',
      ...person,
      phone: person?.phone ?? '',
    },
  });

  function save(values: typeof form.values) {
    const details = { ...values, phone: values.phone.trim() || null };
    return person
      ? api.patch(`/admin/staff/${person.id}`, {
          ...details,
          status: undefined,
        })
      : api.post(invitations[role].path, details);
  }

  return (
    <FormDialog
      title={person ? fullName(person) : invitations[role].title}
      form={form}
      submitLabel={person ? 'Save' : 'Send the invitation'}
      onSubmit={save}
    >
      <Group grow align="start">
        <TextInput
          label="First name"
          required
          data-autofocus
          {...form.getInputProps('firstName')}
        />
        <TextInput
          label="Last name"
          required
          {...form.getInputProps('lastName')}
        />
      </Group>
      <TextInput
        label="E-mail address"
        description={
          person && 'Changing it signs them out and removes their passkeys.'
        }
        type="email"
        required
        {...form.getInputProps('email')}
      />
      <TextInput
        label="Phone number"
        description="Shown with a safety alert."
        type="tel"
        {...form.getInputProps('phone')}
      />
      {role === 'staff' && (
        <Radio.Group label="Works as" {...form.getInputProps('employmentType')}>
          <Group mt="xs">
            <Radio value="employee" label="Employee" />
            <Radio value="subcontractor" label="Subcontractor" />
          </Group>
        </Radio.Group>
      )}
    </FormDialog>
  );
}
