import type { SignIn } from '@rotalight/core/auth/schemas';
import { queryClient } from './queryClient';

// Tabs share one sign-in through localStorage, and read it on every call,
// because any of them may have rotated the refresh token.
const KEY = 'rotalight.office';

export function readSignIn(): SignIn | null {
  return JSON.parse(localStorage.getItem(KEY) ?? 'null') as SignIn | null;
}

let user = readSignIn()?.user ?? null;
const listeners = new Set<() => void>();

function noticeChange() {
  const latest = readSignIn()?.user ?? null;
  if (latest?.id === user?.id) return;
  user = latest;
  queryClient.clear();
  listeners.forEach(listener => listener());
}
addEventListener('storage', noticeChange);

export function storeSignIn(signIn: SignIn | null) {
  localStorage.setItem(KEY, JSON.stringify(signIn));
  noticeChange();
}

export const signedInUser = () => user;

export function watchSignedInUser(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
