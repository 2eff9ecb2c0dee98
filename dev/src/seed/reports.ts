import type { Cast } from './cast';

export const seedReports: (cast: Cast) => Promise<void> = () =>
  Promise.resolve();
