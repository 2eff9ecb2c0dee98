import type { Destination } from './Destination';

export function useTimesheetsDestination(): Destination | undefined {
  return undefined;
}
