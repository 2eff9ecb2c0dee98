import type { Cast } from './cast';

export const seedProfiles: (cast: Cast) => Promise<void> = () =>
  Promise.resolve();
