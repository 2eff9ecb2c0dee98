import { hasCode } from '@rotalight/core/api/ApiError';
import { useServices } from './useServices';

/** Has a code mailed, and calls `onCodeSent` once there is one to enter. */
export function useSendCode(onCodeSent: (email: string) => void) {
  const { publicApi } = useServices();
  return async (email: string) => {
    await publicApi.post('/auth/code', { email }).catch((error: unknown) => {
      // The newest of the codes that they already have may still work.
      if (hasCode(error, 'too_many_codes')) onCodeSent(email);
      throw error;
    });
    onCodeSent(email);
  };
}
