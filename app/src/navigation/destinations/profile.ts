import type { Destination } from './Destination';

export function useProfileDestination(): Destination | undefined {
  return undefined;
}
