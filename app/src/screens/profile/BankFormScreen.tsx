import { zodResolver } from '@hookform/resolvers/zod';
import { bankChangeSchema } from '@rotalight/core/bank/schemas';
import { fullName } from '@rotalight/core/staff/user';
import { useForm } from 'react-hook-form';
import CreditCard from 'react-native-feather/icons/CreditCard';
import Hash from 'react-native-feather/icons/Hash';
import Lock from 'react-native-feather/icons/Lock';
import User from 'react-native-feather/icons/User';
import { SaveFooter } from '../../components/profile/SaveFooter';
import { Screen } from '../../components/shell/Screen';
import { SignInAgain } from '../../components/signIn/SignInAgain';
import { Notice } from '../../components/ui/Notice';
import { Scroll } from '../../components/ui/Scroll';
import { TextField } from '../../components/ui/TextField';
import { useAccount } from '../../hooks/useAccount';
import { useChangeBank } from '../../hooks/useBank';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLabels } from '../../hooks/useLabels';
import { useRecentSignIn } from '../../hooks/useRecentSignIn';
import { showToast } from '../../utils/showToast';
import { submitForm } from '../../utils/submitForm';

/** Neither the keyboard nor autofill should remember these. */
const privateDigits = {
  inputMode: 'numeric',
  autoComplete: 'off',
  autoCorrect: false,
  importantForAutofill: 'no',
} as const;

export function BankFormScreen() {
  const t = useLabels();
  const { user } = useAccount();
  const changeBank = useChangeBank();
  const form = useForm({
    resolver: zodResolver(bankChangeSchema),
    defaultValues: {
      accountName: fullName(user),
      sortCodeOrRouting: '',
      accountNumber: '',
    },
  });
  const { control } = form;
  const leaveSaved = useDiscardGuard(form.formState.isDirty);

  const save = useRecentSignIn(
    submitForm(form, async details => {
      await changeBank(details);
      leaveSaved();
      showToast('success', t('bank.sent'));
    }),
  );

  if (save.needsSignIn) {
    return (
      <Screen title={t('bank.new')}>
        <Scroll>
          <SignInAgain action={save} />
        </Scroll>
      </Screen>
    );
  }
  return (
    <Screen title={t('bank.new')}>
      <Scroll>
        <TextField
          control={control}
          name="accountName"
          label={t('bank.accountName')}
          icon={User}
          autoComplete="name"
          autoCapitalize="words"
        />
        <TextField
          {...privateDigits}
          control={control}
          name="sortCodeOrRouting"
          label={t('bank.sortCodeOrRouting')}
          icon={Hash}
        />
        <TextField
          {...privateDigits}
          control={control}
          name="accountNumber"
          label={t('bank.accountNumber')}
          icon={CreditCard}
        />
        <Notice tone="blue" icon={Lock} message={t('bank.formNote')} />
      </Scroll>
      <SaveFooter isBusy={save.isBusy} onPress={save.run} />
    </Screen>
  );
}
