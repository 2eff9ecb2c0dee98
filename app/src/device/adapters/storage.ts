import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from '../types';

const database = createAsyncStorage('rotalight');

export const storage: Storage = {
  get: key => database.getItem(key),
  async getUnder(prefix) {
    const keys = await database.getAllKeys();
    const values = await database.getMany(
      keys.filter(key => key.startsWith(prefix)),
    );
    const stillThere = Object.entries(values).filter(
      (entry): entry is [string, string] => entry[1] !== null,
    );
    return Object.fromEntries(stillThere);
  },
  set: (key, value) => database.setItem(key, value),
  remove: keys => database.removeMany(keys),
};
