import type { User } from '@rotalight/core/staff/user';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo } from 'react';
import { AccountContext } from '../../hooks/useAccount';
import { useDevice } from '../../hooks/useServices';
import { AppNavigation } from '../../navigation/AppNavigation';
import type { Account } from '../../services/account';
import { HelpButton } from '../safety/HelpButton';
import { SafetyLayer } from '../safety/SafetyLayer';
import { AgencyProvider } from './AgencyProvider';
import { BackgroundWork } from './BackgroundWork';
import { CrashBoundary } from './CrashBoundary';
import { DialogHost } from './DialogHost';

export function SignedInApp({
  account,
  user,
}: {
  account: Account;
  user: User;
}) {
  const { crashReporter } = useDevice();
  const value = useMemo(() => ({ ...account, user }), [account, user]);
  return (
    <AccountContext value={value}>
      <QueryClientProvider client={account.queryClient}>
        <AgencyProvider>
          <SafetyLayer>
            <DialogHost>
              <CrashBoundary
                crashReporter={crashReporter}
                lifeline={<HelpButton />}
              >
                <BackgroundWork>
                  <AppNavigation />
                </BackgroundWork>
              </CrashBoundary>
            </DialogHost>
          </SafetyLayer>
        </AgencyProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
