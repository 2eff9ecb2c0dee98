import { SECOND_MS } from '@rotalight/core/time/dates';
import { useState } from 'react';
import { useLabels } from '../../hooks/useLabels';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../utils/showToast';
import { Button } from '../ui/Button';

/** A new code kills the last one, so that one gets time to arrive first. */
const WAIT_SECONDS = 30;

export function ResendButton({ email }: { email: string }) {
  const t = useLabels();
  const { publicApi } = useServices();
  const now = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(now);
  const secondsLeft =
    WAIT_SECONDS - (now.getTime() - sentAt.getTime()) / SECOND_MS;

  async function resend() {
    await publicApi.post('/auth/code', { email });
    setSentAt(now);
    showToast('success', t('signIn.resent'));
  }

  return (
    <Button
      look="plain"
      isSmall
      label={t('signIn.resend')}
      disabledBecause={
        secondsLeft > 0 && t('signIn.resendIn', { n: secondsLeft })
      }
      onPress={resend}
    />
  );
}
