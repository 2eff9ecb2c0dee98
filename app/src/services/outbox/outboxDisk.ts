import type { Device } from '../../device/types';
import { removeAttachments } from '../files/attachments';
import type { Write } from './writeKinds';

/** One stored value a write, so that saving one can never damage another. */
export function outboxDisk({ storage, files }: Device, userId: string) {
  const prefix = `outbox/${userId}/`;
  return {
    async readAll() {
      const saved = Object.values(await storage.getUnder(prefix));
      return saved.map(json => JSON.parse(json) as Write);
    },
    save: (write: Write) =>
      storage.set(prefix + write.body.id, JSON.stringify(write)),
    async remove(write: Write) {
      await storage.remove([prefix + write.body.id]);
      await removeAttachments(files, write.attachments);
    },
  };
}
