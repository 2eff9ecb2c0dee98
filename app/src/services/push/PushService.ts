import type { Message } from '@rotalight/core/chat/schemas';
import type { Headline } from '@rotalight/core/news/schemas';
import type { Notification } from '@rotalight/core/notifications/schemas';
import type { NotificationData } from '../../device/types';

export type Push =
  | { type: 'message'; message: Message }
  | { type: 'news'; headline: Headline }
  | { type: 'decision'; notification: Notification }
  | { type: 'welfare' };

/** How the agency reaches this phone. Each `on…` returns its stop. */
export type PushService = {
  /** Makes this install known to the server. Safe to repeat. */
  register(): Promise<void>;
  onMessage(listener: (push: Push) => void): () => void;
  /** Tells the listener of each notification that the worker opens. */
  onOpen(listener: (data: NotificationData) => void): () => void;
};
