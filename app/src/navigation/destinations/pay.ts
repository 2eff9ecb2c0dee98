import type { Destination } from './Destination';

export function usePayDestination(): Destination | undefined {
  return undefined;
}
