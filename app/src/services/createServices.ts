import type { Device } from '../device/types';
import { createStore } from '../store/store';
import { createApi } from './api';
import { createSession } from './session';

export type Services = ReturnType<typeof createServices>;

/** What lasts as long as the app runs, whoever is signed in. */
export function createServices(device: Device, apiUrl: string) {
  const parts = { device, apiUrl, store: createStore() };
  const publicApi = createApi(apiUrl, device.system);
  return { ...parts, publicApi, session: createSession(parts, publicApi) };
}
