import { useSyncExternalStore } from 'react';
import { signedInUser, watchSignedInUser } from '../services/session';

export function useSignedInUser() {
  return useSyncExternalStore(watchSignedInUser, signedInUser);
}
