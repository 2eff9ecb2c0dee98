import type { TokenKeeper } from '@rotalight/core/auth/tokenKeeper';
import type { Device } from '../device/types';
import type { Store } from '../store/store';
import { agencyKey } from './agency';
import { createApi } from './api';
import { openCache } from './cache';
import { openOutbox } from './outbox/outbox';
import { createConnection } from './socket';

export type AppParts = { device: Device; apiUrl: string; store: Store };
export type Account = Awaited<ReturnType<typeof openAccount>>;

/** Everything that belongs to one signed-in user, and ends with their sign-in. */
export async function openAccount(
  { device, apiUrl, store }: AppParts,
  userId: string,
  tokens: TokenKeeper,
) {
  const api = createApi(apiUrl, device.system, tokens);
  const cache = await openCache(device, userId);
  const connection = createConnection(apiUrl, tokens, device.crashReporter);
  const { queryClient } = cache;
  const { socket } = connection;
  const outbox = await openOutbox({
    device,
    store,
    userId,
    api,
    socket,
    cache,
  });

  /** Sends what is waiting and fetches what may have changed. */
  function catchUp() {
    outbox.sendNow();
    connection.connectNow();
    void queryClient.invalidateQueries({}, { cancelRefetch: false });
  }

  socket.on('connect', catchUp);
  socket.on(
    'config.changed',
    () => void queryClient.invalidateQueries({ queryKey: agencyKey }),
  );
  const watches = [
    device.system.watchForeground(isInFront => isInFront && catchUp()),
    // A socket takes most of a minute to notice a lost signal by itself.
    device.connectivity.watch(isOnline =>
      isOnline ? catchUp() : socket.disconnect(),
    ),
  ];
  catchUp();

  return {
    userId,
    api,
    tokens,
    queryClient,
    socket,
    outbox,
    close() {
      watches.forEach(stop => stop());
      outbox.close();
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
