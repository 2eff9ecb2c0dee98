import type { Page } from '@playwright/test';
import type { SignIn } from '@rotalight/core/auth/schemas';
import { createClient } from '../testing/client';
import { testLogins } from '../testLogins';
import type { useDevStack } from './useDevStack';

type Stack = ReturnType<typeof useDevStack>;
type Login = { email: string };

async function signIn(stack: Stack, { email }: Login) {
  const url = new URL(`/dev/sign-in/${email}`, stack.previewUrl());
  const response = await fetch(url, { method: 'POST' });
  return (await response.json()) as SignIn;
}

export async function clientOf(stack: Stack, login: Login) {
  const { origin } = new URL(stack.previewUrl());
  return createClient(origin, await signIn(stack, login));
}

/** Opens one of the office's pages as the seeded coordinator. */
export async function openOffice(page: Page, stack: Stack, path: string) {
  await page.addInitScript(
    json => localStorage.setItem('rotalight.office', json),
    JSON.stringify(await signIn(stack, testLogins.coordinator)),
  );
  await page.goto(`${/Office +(\S+)/.exec(stack.output())?.[1]}${path}`);
}
