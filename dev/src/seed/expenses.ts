import type { Cast } from './cast';

export const seedExpenses: (cast: Cast) => Promise<void> = () =>
  Promise.resolve();
