import type { Notification } from '../notifications/schemas';

/** What the server emits on the socket. */
export type ServerEvents = {
  'config.changed': () => void;
  'notification.new': (notification: Notification) => void;
};

/** What a client emits. */
export type ClientEvents = Record<string, never>;
