import { createOpenedNotifications } from '@rotalight/app/device/openedNotifications';
import type {
  LocalNotification,
  NotificationPermissions,
  Notifications,
} from '@rotalight/app/device/types';
import { createCell } from './cell';

type Host = {
  now: () => Date;
  openSetting: (permission: keyof NotificationPermissions) => Promise<void>;
};

const MOST_SCHEDULED = 50;

export function createNotifications({ now, openSetting }: Host) {
  const permissions = {
    notifications: true,
    exactAlarms: true,
    fullScreen: true,
  };
  const scheduled = new Map<string, LocalNotification & { at: Date }>();
  const shown = createCell<LocalNotification[]>([]);
  const overLockScreen = createCell(false);
  const opened = createOpenedNotifications();

  function dismiss(ids: string[]) {
    shown.set(shown.get().filter(({ id }) => !ids.includes(id)));
  }

  function show(notification: LocalNotification) {
    if (!permissions.notifications) return;
    dismiss([notification.id]);
    shown.set([...shown.get(), notification]);
  }

  function ringDue() {
    for (const { at, ...notification } of scheduled.values()) {
      if (at > now()) continue;
      scheduled.delete(notification.id);
      show(notification);
    }
  }

  function cancel(ids: string[]) {
    ids.forEach(id => scheduled.delete(id));
    return Promise.resolve(dismiss(ids));
  }

  const notifications: Notifications = {
    requestPermission: () => Promise.resolve(permissions.notifications),
    getPermissions: () => Promise.resolve({ ...permissions }),
    openSetting,
    show: notification => Promise.resolve(show(notification)),
    schedule(notification, at) {
      scheduled.delete(notification.id);
      if (scheduled.size === MOST_SCHEDULED) {
        return Promise.reject(new Error('Too many scheduled notifications.'));
      }
      scheduled.set(notification.id, { ...notification, at });
      return Promise.resolve(ringDue());
    },
    getScheduledIds: () => Promise.resolve([...scheduled.keys()]),
    cancel,
    cancelAll: () =>
      cancel([...scheduled.keys(), ...shown.get().map(({ id }) => id)]),
    onOpen: opened.subscribe,
    showOverLockScreen() {
      overLockScreen.set(true);
      return () => overLockScreen.set(false);
    },
  };

  const controls = {
    setNotificationPermissions: (change: Partial<NotificationPermissions>) =>
      void Object.assign(permissions, change),
    getScheduledNotifications: () => [...scheduled.values()],
    /** The same array until it changes, as `useSyncExternalStore` needs. */
    getShownNotifications: shown.get,
    watchShownNotifications: shown.subscribe,
    /** With no app listening, it counts as the one that launches the app. */
    tapNotification: (id: string) => {
      const tapped = shown.get().find(notification => notification.id === id);
      if (!tapped) throw new Error(`Notification ${id} is not showing.`);
      dismiss([id]);
      opened.announce(tapped.data);
    },
    isOverLockScreen: overLockScreen.get,
  };

  return { notifications, controls, ringDue };
}
