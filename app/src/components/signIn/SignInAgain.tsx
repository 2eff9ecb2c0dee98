import type { CodeProof, SignIn } from '@rotalight/core/auth/schemas';
import { useState } from 'react';
import Lock from 'react-native-feather/icons/Lock';
import { useAccount } from '../../hooks/useAccount';
import { useBackButton } from '../../hooks/useBackButton';
import { useLabels } from '../../hooks/useLabels';
import { usePasskeys } from '../../hooks/usePasskeys';
import type { GuardedAction } from '../../hooks/useRecentSignIn';
import { useSendCode } from '../../hooks/useSendCode';
import { useServices } from '../../hooks/useServices';
import { Problem } from '../../services/problem';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { CodeForm } from './CodeForm';
import { PasskeyButton } from './PasskeyButton';

/** Signs the same worker in afresh, and then finishes what they began. */
export function SignInAgain({ action }: { action: GuardedAction }) {
  const t = useLabels();
  const { publicApi, session } = useServices();
  const { id: userId, email, agencyId } = useAccount().user;
  const hasPasskey = Boolean(usePasskeys().data?.length);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const sendCode = useSendCode(() => setIsCodeSent(true));
  useBackButton(action.giveUp);

  async function finish(signIn: SignIn) {
    if (signIn.user.id !== userId) throw new Problem('error.other_account');
    await session.replace(signIn);
    action.run();
  }

  async function verify(proof: CodeProof) {
    await finish(
      await publicApi.post<SignIn>('/auth/verify', { ...proof, agencyId }),
    );
  }

  if (isCodeSent) {
    return (
      <CodeForm
        email={email}
        onSubmit={verify}
        cancelLabel={t('action.cancel')}
        onCancel={action.giveUp}
      />
    );
  }
  return (
    <EmptyState
      icon={Lock}
      title={t('signInAgain.title')}
      hint={t('signInAgain.hint')}
    >
      <Button label={t('signIn.sendCode')} onPress={() => sendCode(email)} />
      {hasPasskey && <PasskeyButton onSignIn={finish} />}
      <Button
        look="plain"
        isSmall
        label={t('action.cancel')}
        onPress={action.giveUp}
      />
    </EmptyState>
  );
}
