import type { Cast } from './cast';

export const seedNews: (cast: Cast) => Promise<void> = () => Promise.resolve();
