import { EventEmitter } from 'node:events';
import type { NotificationData } from '@rotalight/app/device/types';
import type {
  Push,
  PushService,
} from '@rotalight/app/services/push/PushService';
import type { Headline } from '@rotalight/core/news/schemas';

/** A push service that says only what it is told to. Hand `createPush` to the app. */
export function createPushFake() {
  const events = new EventEmitter<{ push: [Push]; open: [NotificationData] }>();
  const service: PushService = {
    register: () => Promise.resolve(),
    onMessage(listener) {
      events.on('push', listener);
      return () => void events.off('push', listener);
    },
    onOpen(listener) {
      events.on('open', listener);
      return () => void events.off('open', listener);
    },
  };

  return {
    createPush: () => service,
    emitWelfare: () => events.emit('push', { type: 'welfare' }),
    emitNews: (headline: Headline) =>
      events.emit('push', { type: 'news', headline }),
    open: (data: NotificationData) => events.emit('open', data),
  };
}
