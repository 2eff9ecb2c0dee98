import type { Cast } from './cast';

export const seedTimesheets: (cast: Cast) => Promise<void> = () =>
  Promise.resolve();
