import type { Device } from '../../device/types';
import {
  keepAttachments,
  removeAttachments,
  type KeptAttachment,
} from '../files/attachments';
import type { Write } from '../outbox/writeKinds';
import { blameFullStorage } from '../problem';
import type { TypedExpense } from './expenseForm';

/** A draft as the phone stores it. */
export type ExpenseDraft = {
  format: 1;
  id: string;
  savedAt: string;
  typed: Omit<TypedExpense, 'attachments'>;
  attachments: KeptAttachment[];
};

/** One user's drafts. Like their outbox, these outlive a sign-out. */
export function draftDisk({ storage, files, system }: Device, userId: string) {
  const prefix = `expenseDrafts/${userId}/`;
  return {
    async readNewestFirst() {
      return Object.values(await storage.getUnder(prefix))
        .map(json => JSON.parse(json) as ExpenseDraft)
        .sort((one, other) => other.savedAt.localeCompare(one.savedAt));
    },

    /** The draft that it replaces stays whole until the new one is on disk. */
    async save(
      id: string,
      { attachments, ...typed }: TypedExpense,
      replaced?: ExpenseDraft,
    ) {
      const draft: ExpenseDraft = {
        format: 1,
        id,
        savedAt: system.now().toISOString(),
        typed,
        attachments: await keepAttachments(files, attachments),
      };
      try {
        await storage.set(prefix + draft.id, JSON.stringify(draft));
      } catch (error) {
        await removeAttachments(files, draft.attachments);
        blameFullStorage(error);
      }
      if (replaced) await removeAttachments(files, replaced.attachments);
    },

    async remove(draft: ExpenseDraft) {
      await storage.remove([prefix + draft.id]);
      await removeAttachments(files, draft.attachments);
    },
  };
}

/** A claim takes its draft's id. A kill just as it is queued leaves both. */
export async function removeClaimedDrafts(
  device: Device,
  userId: string,
  writes: Write[],
) {
  const disk = draftDisk(device, userId);
  for (const draft of await disk.readNewestFirst()) {
    if (writes.some(({ body }) => body.id === draft.id))
      await disk.remove(draft);
  }
}
