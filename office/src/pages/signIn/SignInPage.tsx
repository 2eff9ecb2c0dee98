import {
  Card,
  Center,
  Image,
  Radio,
  Stack,
  Text,
  TextInput,
  Title,
} from '@mantine/core';
import { useForm } from '@mantine/form';
import { hasCode, type ApiErrorBody } from '@rotalight/core/api/ApiError';
import type { CodeProof, SignIn } from '@rotalight/core/auth/schemas';
import { colors } from '@rotalight/core/look/colors';
import { useState } from 'react';
import { Form } from '../../components/Form';
import { postAsNobody } from '../../services/api';
import { storeSignIn } from '../../services/session';
import logo from '../../styles/logo.svg';

function EmailStep({ onCodeSent }: { onCodeSent: (email: string) => void }) {
  const form = useForm({ initialValues: { email: '' } });
  return (
    <Form
      form={form}
      submitLabel="E-mail me a code"
      onSubmit={({ email }) =>
        postAsNobody('/auth/code', { email }).then(() => onCodeSent(email))
      }
    >
      <TextInput
        label="E-mail address"
        type="email"
        autoComplete="email"
        required
        autoFocus
        {...form.getInputProps('email')}
      />
    </Form>
  );
}

function CodeStep({
  email,
  onCancel,
}: {
  email: string;
  onCancel: () => void;
}) {
  const form = useForm<CodeProof>({
    initialValues: { email, code: '', agencyId: null },
  });
  const [agencies, setAgencies] = useState<ApiErrorBody['agencies']>();

  async function verify(proof: CodeProof) {
    try {
      const signIn = await postAsNobody<SignIn>('/auth/verify', proof);
      if (signIn.user.role !== 'coordinator')
        throw new Error(
          'The office is for coordinators. Sign in on the phone app instead.',
        );
      storeSignIn(signIn);
    } catch (error) {
      if (!hasCode(error, 'choose_agency')) throw error;
      setAgencies(error.body.agencies);
    }
  }

  return (
    <Form
      form={form}
      submitLabel="Sign in"
      onSubmit={verify}
      onCancel={onCancel}
    >
      <TextInput
        label="Code"
        description={`The six digits mailed to ${email}. No code? Ask your agency to invite you.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        required
        autoFocus
        {...form.getInputProps('code')}
      />
      {agencies && (
        <Radio.Group label="Which agency?" {...form.getInputProps('agencyId')}>
          {agencies.map(({ id, name }) => (
            <Radio key={id} value={id} label={name} mt="xs" />
          ))}
        </Radio.Group>
      )}
    </Form>
  );
}

export function SignInPage() {
  const [email, setEmail] = useState<string | null>(null);
  return (
    <Center component="main" mih="100dvh" p="md" bg={colors.surface}>
      <title>Sign in · Rotalight</title>
      <Card w={400} p="xl">
        <Stack align="center" gap={4} mb="lg">
          <Image src={logo} alt="" w={64} mb="xs" />
          <Title order={1} size="h2">
            Rotalight
          </Title>
          <Text c="dimmed">The office, for coordinators</Text>
        </Stack>
        {email ? (
          <CodeStep email={email} onCancel={() => setEmail(null)} />
        ) : (
          <EmailStep onCodeSent={setEmail} />
        )}
      </Card>
    </Center>
  );
}
