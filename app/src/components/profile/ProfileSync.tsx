import { userSchema } from '@rotalight/core/staff/user';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useAccount } from '../../hooks/useAccount';
import { useBankAccounts } from '../../hooks/useBank';
import { useDocuments } from '../../hooks/useDocuments';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';

/**
 * Keeps the whole profile cached for reading offline, and the signed-in user's
 * name and terms in step with it.
 */
export function ProfileSync() {
  const { session } = useServices();
  const { user } = useAccount();
  const profile = useProfile().data;
  useDocuments();
  useBankAccounts();

  useEffect(() => {
    const latest = userSchema.safeParse(profile).data;
    if (latest && !shallowEqual(latest, user)) void session.changeUser(latest);
  }, [profile, user, session]);

  return null;
}
