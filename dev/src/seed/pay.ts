import type { Cast } from './cast';

export const seedPay: (cast: Cast) => Promise<void> = () => Promise.resolve();
