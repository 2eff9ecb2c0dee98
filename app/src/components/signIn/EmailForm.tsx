import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@rotalight/core/auth/schemas';
import { useForm } from 'react-hook-form';
import Mail from 'react-native-feather/icons/Mail';
import { useAction } from '../../hooks/useAction';
import { useLabels } from '../../hooks/useLabels';
import { useSendCode } from '../../hooks/useSendCode';
import { submitForm } from '../../utils/submitForm';
import { Button } from '../ui/Button';
import { Column } from '../ui/layout';
import { TextField } from '../ui/TextField';

type Props = { email: string; onCodeSent: (email: string) => void };

export function EmailForm({ email, onCodeSent }: Props) {
  const t = useLabels();
  const sendCode = useSendCode(onCodeSent);
  const form = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email },
  });
  const submit = useAction(
    submitForm(form, request => sendCode(request.email)),
  );

  return (
    <Column gap="lg">
      <TextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailHint')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit.run}
      />
      <Button
        label={t('signIn.sendCode')}
        isBusy={submit.isBusy}
        onPress={submit.run}
      />
    </Column>
  );
}
