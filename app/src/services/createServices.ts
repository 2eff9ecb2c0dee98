import type { Device } from '../device/types';
import { createStore } from '../store/store';
import type { Channels } from './account';
import { createApi } from './api';
import { createSocketPush } from './push/socketPush';
import { createSession } from './session';
import { createSocket } from './socket';

export type Services = ReturnType<typeof createServices>;

/** What lasts as long as the app runs, whoever is signed in. */
export function createServices(
  device: Device,
  apiUrl: string,
  handedIn?: Partial<Channels>,
) {
  const channels = { createSocket, createPush: createSocketPush, ...handedIn };
  const parts = { device, apiUrl, channels, store: createStore() };
  const publicApi = createApi(apiUrl, device.system);
  return { ...parts, publicApi, session: createSession(parts, publicApi) };
}
