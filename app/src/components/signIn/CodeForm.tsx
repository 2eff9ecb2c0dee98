import { zodResolver } from '@hookform/resolvers/zod';
import { hasCode } from '@rotalight/core/api/ApiError';
import {
  CODE_DIGITS,
  codeProofSchema,
  type CodeProof,
} from '@rotalight/core/auth/schemas';
import { useForm } from 'react-hook-form';
import Lock from 'react-native-feather/icons/Lock';
import { useAction } from '../../hooks/useAction';
import { useBackButton } from '../../hooks/useBackButton';
import { useLabels } from '../../hooks/useLabels';
import { labelOfError } from '../../services/problem';
import { colors } from '../../styles/tokens';
import { submitForm } from '../../utils/submitForm';
import { Button } from '../ui/Button';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { ResendButton } from './ResendButton';

type Props = {
  email: string;
  onSubmit: (proof: CodeProof) => Promise<void>;
  /** What to do if no code comes. */
  hint?: string;
  cancelLabel: string;
  onCancel: () => void;
};

/** Takes the code that was just mailed, and submits itself on the last digit. */
export function CodeForm({
  email,
  onSubmit,
  hint,
  cancelLabel,
  onCancel,
}: Props) {
  const t = useLabels();
  const form = useForm({
    resolver: zodResolver(codeProofSchema),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  useBackButton(onCancel);

  const submit = useAction(
    submitForm(form, proof =>
      onSubmit(proof).catch((error: unknown) => {
        if (!['wrong_code', 'suspended'].some(code => hasCode(error, code)))
          throw error;
        form.setValue('code', '');
        form.setError('code', { message: labelOfError(error) });
      }),
    ),
  );

  return (
    <Column gap="lg">
      <Text isCentred>{t('signIn.codeSentTo', { email })}</Text>
      <TextField
        control={form.control}
        name="code"
        label={t('signIn.code')}
        icon={Lock}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={code =>
          code.trim().length === CODE_DIGITS && submit.run()
        }
      />
      <Button
        label={t('signIn.submit')}
        isBusy={submit.isBusy}
        onPress={submit.run}
      />
      {hint !== undefined && !form.formState.errors.code && (
        <Text variant="small" color={colors.muted} isCentred>
          {hint}
        </Text>
      )}
      <Column>
        <ResendButton email={email} />
        <Button look="plain" isSmall label={cancelLabel} onPress={onCancel} />
      </Column>
    </Column>
  );
}
