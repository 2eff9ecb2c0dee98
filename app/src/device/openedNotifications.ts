import type { NotificationData } from './types';

type Listener = (data: NotificationData) => void;

/** Holds an opened notification until the app is ready to hear of it. */
export function createOpenedNotifications() {
  const listeners = new Set<Listener>();
  let unheard: NotificationData | null = null;

  function deliver() {
    const data = unheard;
    if (data === null || listeners.size === 0) return;
    unheard = null;
    [...listeners].forEach(listener => listener(data));
  }

  function announce(data: NotificationData) {
    unheard = data;
    deliver();
  }

  function subscribe(listener: Listener) {
    listeners.add(listener);
    // Deferred, so that every listener added in this render hears it.
    void Promise.resolve().then(deliver);
    return () => void listeners.delete(listener);
  }

  return { announce, subscribe };
}
