import type { Device } from '../../device/types';
import { removeAttachments } from '../files/attachments';
import { writeKinds, type Write } from './writeKinds';

function parseWrite(json: string): Write {
  const write = JSON.parse(json) as Write;
  if (write.format === 1 && write.kind in writeKinds) return write;
  throw new Error('This version of the app can’t read a stored write.');
}

/** One stored value a write, so that saving one can never damage another. */
export function outboxDisk(
  { storage, files, crashReporter }: Device,
  userId: string,
) {
  const prefix = `outbox/${userId}/`;
  return {
    /** A value that can't be read stays on disk, and holds up no other. */
    async readAll() {
      return Object.values(await storage.getUnder(prefix)).flatMap(json => {
        try {
          return [parseWrite(json)];
        } catch (error) {
          crashReporter.report(error);
          return [];
        }
      });
    },
    save: (write: Write) =>
      storage.set(prefix + write.body.id, JSON.stringify(write)),
    async remove(write: Write) {
      await storage.remove([prefix + write.body.id]);
      await removeAttachments(files, write.attachments);
    },
  };
}
