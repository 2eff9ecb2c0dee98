import type { Keychain, Storage } from '@rotalight/app/device/types';

const KEYCHAIN_KEY = 'preview-keychain';

export const browserStorage: Storage = {
  get: key => Promise.resolve(localStorage.getItem(key)),
  getUnder(prefix) {
    const entries = Object.entries<string>(localStorage);
    const matching = entries.filter(([key]) => key.startsWith(prefix));
    return Promise.resolve(Object.fromEntries(matching));
  },
  set: (key, value) =>
    new Promise(resolve => resolve(localStorage.setItem(key, value))),
  remove(keys) {
    keys.forEach(key => localStorage.removeItem(key));
    return Promise.resolve();
  },
};

export const browserKeychain: Keychain = {
  read: () => browserStorage.get(KEYCHAIN_KEY),
  write: secret => browserStorage.set(KEYCHAIN_KEY, secret),
  clear: () => browserStorage.remove([KEYCHAIN_KEY]),
};
