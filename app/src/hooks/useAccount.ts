import type { User } from '@rotalight/core/staff/user';
import { createContext } from 'react';
import type { Account } from '../services/account';
import { useProvided } from './useProvided';

export const AccountContext = createContext<(Account & { user: User }) | null>(
  null,
);

export function useAccount() {
  return useProvided(AccountContext);
}
