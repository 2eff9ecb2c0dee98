import type { PushToken } from '@rotalight/core/notifications/schemas';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import type { Device } from '../../device/types';
import type { Api } from '../api';
import type { LiveSocket } from '../socket';
import type { Push, PushService } from './PushService';

const TOKEN_KEY = 'push/token';

type Parts = { device: Device; api: Api; socket: LiveSocket };

/**
 * A new install also asks to show notifications: once, and only when the worker
 * has signed in and can see whom they would come from.
 */
async function installToken({ storage, notifications }: Device) {
  const saved = await storage.get(TOKEN_KEY);
  if (saved) return saved;

  await notifications.requestPermission();
  const token = uuid();
  await storage.set(TOKEN_KEY, token);
  return token;
}

/** Push with no vendor: it reaches the app for as long as its socket is open. */
export function createSocketPush({ device, api, socket }: Parts): PushService {
  const listeners = new Set<(push: Push) => void>();
  const tell = (push: Push) => listeners.forEach(listener => listener(push));

  socket
    .on('message.new', message => tell({ type: 'message', message }))
    .on('news.published', headline => tell({ type: 'news', headline }))
    .on('notification.new', notification =>
      tell({ type: 'decision', notification }),
    )
    .on('welfare.due', () => tell({ type: 'welfare' }))
    .on('welfare.changed', () => tell({ type: 'welfare' }));

  return {
    async register() {
      const pushToken: PushToken = {
        token: await installToken(device),
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
      };
      await api.put('/push-token', pushToken);
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    onOpen: listener => device.notifications.onOpen(listener),
  };
}
