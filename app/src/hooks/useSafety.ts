import { createContext } from 'react';
import type { HelpOccasion } from '../services/safety/answers';
import { useProvided } from './useProvided';
import type { Welfare } from './useWelfare';

type Safety = Welfare & {
  /** Sends the call, and shows how it is getting on. */
  askForHelp: (occasion: HelpOccasion) => Promise<void>;
  showHelp: () => void;
};

export const SafetyContext = createContext<Safety | null>(null);

export function useSafety() {
  return useProvided(SafetyContext);
}
