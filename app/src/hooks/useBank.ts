import type {
  BankAccounts,
  BankChange,
  BankDetails,
} from '@rotalight/core/bank/schemas';
import { useQuery } from '@tanstack/react-query';
import { showSaved } from '../services/showSaved';
import { useAccount } from './useAccount';

const bankKey = ['bank'];

export function useBankAccounts() {
  const { api } = useAccount();
  return useQuery({
    queryKey: bankKey,
    queryFn: () => api.get<BankAccounts>('/profile/bank'),
  });
}

/** A plain call, never a queued write: the full number mustn't touch the disk. */
export function useChangeBank() {
  const { api, queryClient } = useAccount();
  return async (details: BankChange) => {
    const change = await api.put<BankDetails>('/profile/bank', details);
    showSaved<BankAccounts>(queryClient, bankKey, known => ({
      active: known?.active ?? null,
      change,
    }));
  };
}
