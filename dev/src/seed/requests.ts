import type { Cast } from './cast';

export const seedRequests: (cast: Cast) => Promise<void> = () =>
  Promise.resolve();
