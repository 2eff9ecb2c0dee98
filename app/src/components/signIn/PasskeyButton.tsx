import type { SignIn } from '@rotalight/core/auth/schemas';
import Key from 'react-native-feather/icons/Key';
import { useLabels } from '../../hooks/useLabels';
import { useServices } from '../../hooks/useServices';
import { signInByPasskey } from '../../services/passkeys';
import { Button } from '../ui/Button';

type Props = { onSignIn: (signIn: SignIn) => Promise<void> };

export function PasskeyButton({ onSignIn }: Props) {
  const t = useLabels();
  const { publicApi, device } = useServices();
  if (!device.passkeys.isSupported()) return null;

  async function prove() {
    const signIn = await signInByPasskey(publicApi, device);
    if (signIn) await onSignIn(signIn);
  }

  return (
    <Button look="soft" icon={Key} label={t('passkey.use')} onPress={prove} />
  );
}
