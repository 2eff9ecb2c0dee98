import { userSchema } from '@rotalight/core/staff/user';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from './useAccount';
import { useProfile } from './useProfile';
import { useServices } from './useServices';

/** Keeps the signed-in user's name and terms in step with their profile. */
export function useUserFromProfile() {
  const { session } = useServices();
  const { user } = useAccount();
  const profile = useProfile().data;

  useEffect(() => {
    const latest = userSchema.safeParse(profile).data;
    if (latest && replaceEqualDeep(user, latest) !== user)
      void session.changeUser(latest);
  }, [profile, user, session]);
}
