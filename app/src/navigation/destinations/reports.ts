import type { Destination } from './Destination';

export function useReportsDestination(): Destination | undefined {
  return undefined;
}
