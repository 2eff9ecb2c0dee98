import { isRefusal } from '@rotalight/core/api/ApiError';
import type { QueuedWrite } from '@rotalight/core/api/fields';
import { SECOND_MS } from '@rotalight/core/time/dates';
import { v4 as uuid } from 'uuid';
import type { Device } from '../../device/types';
import { outboxLoaded, writeRemoved, writeSaved } from '../../store/outbox';
import type { Store } from '../../store/store';
import { oneAtATime } from '../../utils/oneAtATime';
import type { Cache } from '../cache';
import {
  keepAttachments,
  removeAttachments,
  uploadKept,
  type Attachment,
} from '../files/attachments';
import { blameFullStorage } from '../problem';
import { retrying } from '../retrying';
import { laneOf, nextInLane } from './lanes';
import { outboxDisk } from './outboxDisk';
import type { Lane, Sender } from './WriteKind';
import { writeKinds, type Kind, type Write } from './writeKinds';

type Parts = Pick<Sender, 'api' | 'socket'> & {
  device: Device;
  store: Store;
  userId: string;
  cache: Cache;
};

function sendBody<K extends Kind>(sender: Sender, write: Write<K>) {
  return writeKinds[write.kind].send(sender, write.body);
}

/** One user's writes, kept on the phone until the server has them. */
export async function openOutbox({
  device,
  store,
  userId,
  cache,
  api,
  socket,
}: Parts) {
  const { files, system, crashReporter } = device;
  const disk = outboxDisk(device, userId);
  const writes = () => store.getState().outbox;

  store.dispatch(outboxLoaded(await disk.readAll()));
  let lastPosition = writes().at(-1)?.position ?? 0;
  let isOpen = true;
  const uploadedPaths = new Set<string>();

  async function saveNew(write: Write) {
    try {
      await disk.save(write);
    } catch (error) {
      // A call for help goes out even when the phone can't store it.
      if (laneOf(write) === 'help') return crashReporter.report(error);
      await removeAttachments(files, write.attachments);
      blameFullStorage(error);
    }
  }

  /** On a poor signal, starting from the first file each time might never end. */
  async function uploadRest({ attachments }: Write) {
    for (const kept of attachments) {
      if (!uploadedPaths.has(kept.path)) await uploadKept(api, files, kept);
      uploadedPaths.add(kept.path);
    }
  }

  async function discard(write: Write) {
    // Were it to stay on disk, it would only be shown as refused again.
    await disk.remove(write).catch(crashReporter.report);
    store.dispatch(writeRemoved(write.body.id));
  }

  async function deliver(write: Write) {
    try {
      await uploadRest(write);
      await sendBody(
        { api, socket, system, queryClient: cache.queryClient },
        write,
      );
    } catch (error) {
      if (!isRefusal(error)) throw error;
      const refused = { ...write, refusal: error.body };
      await disk.save(refused).catch(crashReporter.report);
      if (isOpen) store.dispatch(writeSaved(refused));
      return;
    }
    if (!isOpen) return;
    store.dispatch(writeRemoved(write.body.id));
    // It stays on disk until its record is there, and the lane waits for neither.
    cache
      .saved()
      .then(() => disk.remove(write))
      .catch(crashReporter.report);
  }

  function createLane(lane: Lane, longestWaitMs: number) {
    async function drain() {
      let write: Write | undefined;
      while (isOpen && (write = nextInLane(writes(), lane))) {
        await deliver(write);
        if (lane !== 'paperwork') lanes.paperwork.runNow();
      }
    }
    return {
      ...retrying(drain, longestWaitMs, crashReporter),
      inTurn: oneAtATime(),
    };
  }
  const lanes = {
    help: createLane('help', 3 * SECOND_MS),
    safety: createLane('safety', 15 * SECOND_MS),
    paperwork: createLane('paperwork', 60 * SECOND_MS),
  };

  return {
    /**
     * Stamps a write, and resolves once it and its files are on disk. A form
     * gives the same `id` at each try: it replaces a write that was refused, and
     * adds nothing to one that waits.
     */
    add<K extends Kind>(
      kind: K,
      fields: Omit<Write<K>['body'], keyof QueuedWrite>,
      picked: Attachment[] = [],
      id: string = uuid(),
    ) {
      const { lane } = writeKinds[kind];
      const stamp: QueuedWrite = { id, at: system.now().toISOString() };
      const position = ++lastPosition;

      return lanes[lane].inTurn(async () => {
        const earlier = writes().find(({ body }) => body.id === id);
        if (earlier && !earlier.refusal) return stamp;

        const attachments = await keepAttachments(files, picked);
        const body: QueuedWrite = { ...fields, ...stamp };
        const write = {
          format: 1,
          kind,
          position,
          body,
          attachments,
          refusal: null,
        } as Write;
        const saving = saveNew(write);
        // A call for help doesn't wait for a slow disk.
        if (lane !== 'help') await saving;

        if (isOpen) store.dispatch(writeSaved(write));
        lanes[lane].runNow();
        if (earlier)
          removeAttachments(files, earlier.attachments).catch(
            crashReporter.report,
          );
        return stamp;
      });
    },
    discard,
    sendNow: () => Object.values(lanes).forEach(lane => lane.runNow()),
    close() {
      isOpen = false;
      Object.values(lanes).forEach(lane => lane.stop());
    },
  };
}
