import type { User } from '@rotalight/core/staff/user';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo } from 'react';
import { AccountContext } from '../../hooks/useAccount';
import { AppNavigation } from '../../navigation/AppNavigation';
import type { Account } from '../../services/account';
import { LiveUpdates } from '../notifications/LiveUpdates';
import { UnsentReminder } from '../outbox/UnsentReminder';
import { ProfileSync } from '../profile/ProfileSync';
import { AvailabilitySync } from '../schedule/AvailabilitySync';
import { AgencyProvider } from './AgencyProvider';
import { DialogHost } from './DialogHost';

export function SignedInApp({
  account,
  user,
}: {
  account: Account;
  user: User;
}) {
  const value = useMemo(() => ({ ...account, user }), [account, user]);
  return (
    <AccountContext value={value}>
      <QueryClientProvider client={account.queryClient}>
        <AgencyProvider>
          <DialogHost>
            <AppNavigation />
          </DialogHost>
          <LiveUpdates />
          <UnsentReminder />
          <ProfileSync />
          <AvailabilitySync />
        </AgencyProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
