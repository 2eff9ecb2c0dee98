import type { Destination } from './Destination';

export function useNewsDestination(): Destination | undefined {
  return undefined;
}
