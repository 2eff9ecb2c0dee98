import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { colors } from '../../styles/tokens';
import { createOpenedNotifications } from '../openedNotifications';
import { NativeLockScreen } from '../specs/NativeLockScreen';
import type {
  CrashReporter,
  LocalNotification,
  NotificationPermissions,
  Notifications,
} from '../types';

const URGENT_PREFIX = 'urgent-';
// notifee throws for a trigger that has passed by the time it reads it.
const SHORTEST_WAIT_MS = 1000;
// Enough for a slow phone to start the app. notifee allows a minute.
const STAY_AWAKE_MS = 30_000;
const OPEN_APP = { id: 'default' };

const ORDINARY: Notification = { ios: { sound: 'default' } };

const URGENT: Notification = {
  android: {
    category: AndroidCategory.ALARM,
    visibility: AndroidVisibility.PUBLIC,
    fullScreenAction: OPEN_APP,
    lightUpScreen: true,
    loopSound: true,
  },
  // iOS can neither fill the screen nor loop a sound, so its sound is long.
  ios: { interruptionLevel: 'timeSensitive', sound: 'UrgentAlert.wav' },
};

const opened = createOpenedNotifications();

function announceOpened({ data = {} }: Notification) {
  const strings = Object.entries(data).filter(
    (entry): entry is [string, string] => typeof entry[1] === 'string',
  );
  opened.announce(Object.fromEntries(strings));
}

function handleEvent({ type, detail }: Event) {
  if (type === EventType.PRESS && detail.notification) {
    announceOpened(detail.notification);
  }
}

/**
 * Behind Android's lock screen, timers run only until this resolves. The app
 * needs them to see that a check is due, and so to show it over the lock.
 */
export async function handleBackgroundEvent(event: Event) {
  handleEvent(event);

  const channelId = event.detail.notification?.android?.channelId;
  if (
    event.type === EventType.DELIVERED &&
    channelId?.startsWith(URGENT_PREFIX)
  ) {
    await new Promise<void>(resolve => setTimeout(resolve, STAY_AWAKE_MS));
  }
}

const isAuthorised = (settings: NotificationSettings) =>
  settings.authorizationStatus === AuthorizationStatus.AUTHORIZED;

const allowsExactAlarms = (settings: NotificationSettings) =>
  settings.android.alarm !== AndroidNotificationSetting.DISABLED;

async function requestPermission() {
  // Android pauses the app to ask, even for a permission that it already has.
  if (isAuthorised(await notifee.getNotificationSettings())) return true;
  return isAuthorised(await notifee.requestPermission());
}

async function getPermissions(): Promise<NotificationPermissions> {
  const settings = await notifee.getNotificationSettings();
  const channels = await notifee.getChannels();
  const isUrgentBlocked = channels.some(
    ({ id, blocked }) => blocked && id.startsWith(URGENT_PREFIX),
  );
  return {
    notifications: isAuthorised(settings) && !isUrgentBlocked,
    exactAlarms: allowsExactAlarms(settings),
    fullScreen: (await NativeLockScreen?.canShowFullScreenAlerts()) ?? true,
  };
}

async function openSetting(permission: keyof NotificationPermissions) {
  if (Platform.OS === 'ios') return Linking.openSettings();
  switch (permission) {
    case 'notifications':
      return notifee.openNotificationSettings();
    case 'exactAlarms':
      return notifee.openAlarmPermissionSettings();
    case 'fullScreen':
      return NativeLockScreen?.openFullScreenAlertSetting();
  }
}

/** Creating a channel again only renames it, which follows the agency's labels. */
async function prepare({
  channel,
  ...content
}: LocalNotification): Promise<Notification> {
  // Android 7 has no channels, and reads these from the notification.
  const volume = { importance: AndroidImportance.HIGH, sound: 'default' };
  const channelId = channel.isUrgent ? URGENT_PREFIX + channel.id : channel.id;
  await notifee.createChannel({ id: channelId, name: channel.name, ...volume });

  const { android, ios } = channel.isUrgent ? URGENT : ORDINARY;
  return {
    ...content,
    ios,
    android: {
      ...android,
      ...volume,
      channelId,
      smallIcon: 'ic_notification',
      color: colors.primary,
      pressAction: OPEN_APP,
    },
  };
}

async function show(notification: LocalNotification) {
  await notifee.displayNotification(await prepare(notification));
}

async function schedule(notification: LocalNotification, at: Date) {
  const prepared = await prepare(notification);
  // Android drops an exact alarm that isn't allowed, and says nothing.
  const type = allowsExactAlarms(await notifee.getNotificationSettings())
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

  if (at.getTime() - Date.now() < SHORTEST_WAIT_MS) {
    await notifee.cancelTriggerNotification(notification.id);
    await notifee.displayNotification(prepared);
    return;
  }
  await notifee.createTriggerNotification(prepared, {
    type: TriggerType.TIMESTAMP,
    timestamp: at.getTime(),
    alarmManager: { type },
  });
}

async function cancel(ids: string[]) {
  await Promise.all(ids.map(id => notifee.cancelNotification(id)));
}

function showOverLockScreen() {
  NativeLockScreen?.setShownOverLockScreen(true);
  return () => NativeLockScreen?.setShownOverLockScreen(false);
}

async function announceLaunch() {
  const launch = await notifee.getInitialNotification();
  if (launch) announceOpened(launch.notification);
}

export function createNotifications({ report }: CrashReporter): Notifications {
  notifee.onForegroundEvent(handleEvent);
  // iOS sends the press that launched the app as an ordinary event.
  if (Platform.OS === 'android') announceLaunch().catch(report);

  return {
    requestPermission,
    getPermissions,
    openSetting,
    show,
    schedule,
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel,
    cancelAll: () => notifee.cancelAllNotifications(),
    onOpen: opened.subscribe,
    showOverLockScreen,
  };
}
