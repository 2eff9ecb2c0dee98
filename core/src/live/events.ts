import type { Notification } from '../notifications/schemas';
import type { SafetyEvents } from '../safety/events';

/** What the server emits on the socket. */
export type ServerEvents = SafetyEvents & {
  'config.changed': () => void;
  'notification.new': (notification: Notification) => void;
};

/** What a client emits. */
export type ClientEvents = Record<string, never>;
