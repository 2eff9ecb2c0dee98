import type { Passkey } from '@rotalight/core/passkeys/schemas';
import { useQuery } from '@tanstack/react-query';
import { addPasskey } from '../services/passkeys';
import { showSaved } from '../services/showSaved';
import { passkeyOfferEnded } from '../store/session';
import { showToast } from '../utils/showToast';
import { useAccount } from './useAccount';
import { useLabels } from './useLabels';
import { useRecentSignIn } from './useRecentSignIn';
import { useServices } from './useServices';

const passkeysKey = ['passkeys'];

export function usePasskeys() {
  const { api } = useAccount();
  return useQuery({
    queryKey: passkeysKey,
    queryFn: () => api.getAll<Passkey>('/profile/passkeys'),
  });
}

export function useAddPasskey() {
  const t = useLabels();
  const { api, queryClient } = useAccount();
  const { device, store } = useServices();

  return useRecentSignIn(async () => {
    const added = await addPasskey(api, device);
    if (!added) return;
    showSaved<Passkey[]>(queryClient, passkeysKey, (known = []) => [
      ...known,
      added,
    ]);
    store.dispatch(passkeyOfferEnded());
    showToast('success', t('passkey.added'));
  });
}

export function useRemovePasskey() {
  const { api, queryClient } = useAccount();
  return async (id: string) => {
    await api.delete(`/profile/passkeys/${id}`);
    showSaved<Passkey[]>(queryClient, passkeysKey, known =>
      known?.filter(passkey => passkey.id !== id),
    );
  };
}
