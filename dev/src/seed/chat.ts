import type { Cast } from './cast';

export const seedChat: (cast: Cast) => Promise<void> = () => Promise.resolve();
