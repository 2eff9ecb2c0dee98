import { hasCode } from '@rotalight/core/api/ApiError';
import { useState } from 'react';
import { useAction } from './useAction';

export type GuardedAction = ReturnType<typeof useRecentSignIn>;

/**
 * An action that the server takes only soon after a sign-in. While it
 * `needsSignIn`, show `SignInAgain`, which then runs it again.
 */
export function useRecentSignIn(action: () => Promise<void>) {
  const [needsSignIn, setNeedsSignIn] = useState(false);

  const attempt = useAction(async () => {
    setNeedsSignIn(false);
    try {
      await action();
    } catch (error) {
      if (!hasCode(error, 'sign_in_again')) throw error;
      setNeedsSignIn(true);
    }
  });

  return { ...attempt, needsSignIn, giveUp: () => setNeedsSignIn(false) };
}
