import type { TokenKeeper } from '@rotalight/core/auth/tokenKeeper';
import type { Device } from '../device/types';
import type { Store } from '../store/store';
import { createApi } from './api';
import { openCache } from './cache';
import { removeClaimedDrafts } from './expenses/draftDisk';
import { createReadReceipts } from './notifications/readReceipts';
import { openOutbox } from './outbox/outbox';
import { keepCacheLive } from './push/keepCacheLive';
import type { createSocketPush } from './push/socketPush';
import { createConnection, watchForGaps, type createSocket } from './socket';

/** The two ways in which the server speaks first. */
export type Channels = {
  createSocket: typeof createSocket;
  createPush: typeof createSocketPush;
};

export type AppParts = {
  device: Device;
  apiUrl: string;
  store: Store;
  channels: Channels;
};
export type Account = Awaited<ReturnType<typeof openAccount>>;

/** Everything that belongs to one signed-in user, and ends with their sign-in. */
export async function openAccount(
  { device, apiUrl, store, channels }: AppParts,
  userId: string,
  tokens: TokenKeeper,
) {
  const api = createApi(apiUrl, device.system, tokens);
  const cache = await openCache(device, userId);
  const { queryClient } = cache;
  const socket = channels.createSocket(apiUrl);
  const connection = createConnection(socket, tokens, device.crashReporter);
  const push = channels.createPush({ device, api, socket });
  const readReceipts = createReadReceipts(
    api,
    queryClient,
    device.crashReporter,
  );
  const outbox = await openOutbox({
    device,
    store,
    userId,
    api,
    socket,
    cache,
  });

  removeClaimedDrafts(device, userId, store.getState().outbox).catch(
    device.crashReporter.report,
  );

  /** Sends what is waiting and fetches what may have changed. */
  function catchUp() {
    outbox.sendNow();
    readReceipts.sendNow();
    connection.connectNow();
    void queryClient.invalidateQueries({}, { cancelRefetch: false });
  }

  /** A fetch that is under way may have been answered before the gap closed. */
  function closeGap() {
    void queryClient
      .cancelQueries({ type: 'active', predicate: query => !query.isStatic() })
      .then(catchUp);
  }

  keepCacheLive(queryClient, socket, push);
  const watches = [
    watchForGaps(socket, closeGap),
    device.system.watchForeground(isInFront => isInFront && catchUp()),
    // A socket takes most of a minute to notice a lost signal by itself.
    device.connectivity.watch(isOnline =>
      isOnline ? catchUp() : connection.drop(),
    ),
  ];
  catchUp();

  return {
    userId,
    api,
    tokens,
    queryClient,
    socket,
    push,
    outbox,
    readReceipts,
    close() {
      watches.forEach(stop => stop());
      outbox.close();
      readReceipts.close();
      connection.close();
      cache.stopSaving();
    },
    /** Leaves nothing of theirs on the phone but what they have yet to send. */
    async erase() {
      await Promise.all([
        cache.erase(),
        device.files.clearDownloads(),
        device.notifications.cancelAll(),
      ]);
    },
  };
}
