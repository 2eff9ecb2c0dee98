import type { Destination } from './Destination';

export function useExpensesDestination(): Destination | undefined {
  return undefined;
}
