import type { Keychain, Storage } from '@rotalight/app/device/types';
import type { Cell } from '../common/cell';

export function createMemoryStorage(isFull: Cell<boolean>): Storage {
  const values = new Map<string, string>();

  return {
    get: key => Promise.resolve(values.get(key) ?? null),
    getUnder(prefix) {
      const entries = [...values].filter(([key]) => key.startsWith(prefix));
      return Promise.resolve(Object.fromEntries(entries));
    },
    set(key, value) {
      if (isFull.get()) return Promise.reject(new Error('The disk is full.'));
      values.set(key, value);
      return Promise.resolve();
    },
    remove(keys) {
      keys.forEach(key => values.delete(key));
      return Promise.resolve();
    },
  };
}

export function createMemoryKeychain(): Keychain {
  let stored: string | null = null;

  return {
    read: () => Promise.resolve(stored),
    write(secret) {
      stored = secret;
      return Promise.resolve();
    },
    clear() {
      stored = null;
      return Promise.resolve();
    },
  };
}
