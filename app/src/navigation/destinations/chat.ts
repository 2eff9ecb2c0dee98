import type { Destination } from './Destination';

export function useChatDestination(): Destination | undefined {
  return undefined;
}
