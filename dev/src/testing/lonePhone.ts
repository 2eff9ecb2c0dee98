import { screen, waitFor } from '@testing-library/react-native';
import { tap } from './gestures';
import { aPhoneOf } from './phone';
import { aLoneShift } from './safety';
import type { TestServer } from './TestServer';

/** A worker who has just checked in to a lone shift on their phone, at 08:45. */
export async function aPhoneOnLoneShift(
  server: TestServer,
  { isOnline = true } = {},
) {
  const lone = await aLoneShift(server);
  const phone = await aPhoneOf(server, lone.worker);
  await screen.findByRole('button', { name: 'Check in' });
  phone.setOnline(isOnline);
  await tap('Check in');
  await screen.findByText('Next welfare check at 09:45');
  if (isOnline) await untilGone(/^Nobody is watching/);
  return { ...lone, phone };
}

export function untilGone(text: string | RegExp) {
  return waitFor(() => {
    if (screen.queryByText(text)) throw new Error(`${text} is still showing.`);
  });
}
