import type { Cast } from './cast';

export const seedAvailability: (cast: Cast) => Promise<void> = () =>
  Promise.resolve();
