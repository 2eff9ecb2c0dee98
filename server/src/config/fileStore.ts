import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@rotalight/core/time/dates';

export type FileStore = Awaited<ReturnType<typeof openFileStore>>;

/** A folder that several servers can share. Files arrive in `incoming/`. */
export async function openFileStore(folder: string) {
  const pathOf = (key: string) => path.resolve(folder, key);
  const incomingFolder = pathOf('incoming');
  await mkdir(incomingFolder, { recursive: true });

  // What a killed server left half-written. A name starts with when it began.
  for (const name of await readdir(incomingFolder)) {
    if (parseInt(name) > Date.now() - DAY_MS) continue;
    await rm(path.join(incomingFolder, name), { force: true });
  }

  return {
    pathOf,
    incomingFolder,
    incomingName: () => `${Date.now()}-${randomUUID()}`,
    /** Moves a whole incoming file into the store, and gives its key. */
    async adopt(incomingPath: string): Promise<string> {
      const file = await open(incomingPath, 'r+');
      await file.sync().finally(() => file.close());

      const name = randomUUID();
      const key = `${name.slice(0, 2)}/${name}`;
      await mkdir(path.dirname(pathOf(key)), { recursive: true });
      await rename(incomingPath, pathOf(key));
      return key;
    },
    remove: (key: string) => rm(pathOf(key)),
  };
}
