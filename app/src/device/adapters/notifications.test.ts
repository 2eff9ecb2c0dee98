const IN_AN_HOUR = new Date('2027-03-01T10:00:00Z');
const AN_HOUR_AGO = new Date('2027-03-01T08:00:00Z');

const welfareCheck = {
  id: 'check-1',
  title: 'Are you OK?',
  body: 'Welfare check at Riverside Depot',
  channel: { id: 'welfare', name: 'Welfare checks', isUrgent: true },
  data: { shiftId: 'night' },
};
const news = {
  ...welfareCheck,
  channel: { id: 'news', name: 'News', isUrgent: false },
};

/** Fakes only notifee's native half, so that its own validation still runs. */
function launchOn(os, phone = {}) {
  jest.resetModules();
  const { NativeModules, Platform } = jest.requireActual('react-native');
  const settings = {
    authorizationStatus: phone.isDenied ? 0 : 1,
    android: { alarm: phone.deniesExactAlarms ? 0 : 1 },
  };
  const native = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(null),
    displayNotification: jest.fn().mockResolvedValue(null),
    createTriggerNotification: jest.fn().mockResolvedValue(null),
    cancelAllNotificationsWithIds: jest.fn().mockResolvedValue(null),
    getChannels: async () => phone.channels ?? [],
    getInitialNotification: async () => phone.launch ?? null,
    getNotificationSettings: async () => settings,
    requestPermission: jest.fn().mockResolvedValue(settings),
  };
  const lockScreen = {
    canShowFullScreenAlerts: async () => !phone.deniesFullScreen,
    setShownOverLockScreen: jest.fn(),
  };
  Platform.OS = os;
  NativeModules.NotifeeApiModule = native;
  if (os === 'android') NativeModules.LockScreen = lockScreen;

  const adapter = jest.requireActual('./notifications');
  return {
    ...jest.requireActual('@notifee/react-native'),
    notifications: adapter.createNotifications({ report: jest.fn() }),
    handleEvent: adapter.handleBackgroundEvent,
    native,
    lockScreen,
  };
}

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-03-01T09:00:00Z') }));
afterAll(() => jest.useRealTimers());

describe('showing', () => {
  async function showOn(os, notification) {
    const { notifications, native } = launchOn(os);
    await notifications.show(notification);
    return native.displayNotification.mock.calls[0][0][os];
  }

  test('an urgent alert fills an Android screen and rings on', async () => {
    expect(await showOn('android', welfareCheck)).toMatchObject({
      fullScreenAction: { launchActivity: 'default' },
      loopSound: true,
    });
  });

  test('an ordinary notification does neither', async () => {
    const shown = await showOn('android', news);

    expect(shown.fullScreenAction).toBeUndefined();
    expect(shown.loopSound).toBe(false);
  });

  test('an urgent alert is time-sensitive on iOS', async () => {
    expect(await showOn('ios', welfareCheck)).toMatchObject({
      interruptionLevel: 'timeSensitive',
    });
  });

  test("an Android channel takes the agency's name for it", async () => {
    const { notifications, native } = launchOn('android');

    await notifications.show(news);

    expect(native.createChannel.mock.calls[0][0].name).toBe('News');
  });
});

describe('scheduling', () => {
  test.each([
    ['exact when that is allowed', false, 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['inexact when exact ones are denied', true, 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('an alarm is %s', async (_idea, deniesExactAlarms, type) => {
    const { notifications, native, AlarmType } = launchOn('android', {
      deniesExactAlarms,
    });

    await notifications.schedule(welfareCheck, IN_AN_HOUR);

    expect(native.createTriggerNotification.mock.calls[0][1]).toMatchObject({
      timestamp: IN_AN_HOUR.getTime(),
      alarmManager: { type: AlarmType[type] },
    });
  });

  test('an instant that has passed rings at once', async () => {
    const { notifications, native } = launchOn('android');

    await notifications.schedule(welfareCheck, AN_HOUR_AGO);

    expect(native.displayNotification).toHaveBeenCalledTimes(1);
  });
});

describe('permissions', () => {
  test.each([
    ['notifications', { isDenied: true }],
    ['notifications', { channels: [{ id: 'urgent-welfare', blocked: true }] }],
    ['exactAlarms', { deniesExactAlarms: true }],
    ['fullScreen', { deniesFullScreen: true }],
  ])('Android reports %s as denied, given %j', async (permission, phone) => {
    const { notifications } = launchOn('android', phone);

    expect((await notifications.getPermissions())[permission]).toBe(false);
  });

  test.each([
    ['is asked for while it is missing', true, 1],
    ['is not asked for once it is given', false, 0],
  ])('the permission to notify %s', async (_idea, isDenied, requests) => {
    const { notifications, native } = launchOn('android', { isDenied });

    await notifications.requestPermission();

    expect(native.requestPermission).toHaveBeenCalledTimes(requests);
  });

  test('silencing an ordinary channel denies nothing', async () => {
    const channels = [{ id: 'news', blocked: true }];
    const { notifications } = launchOn('android', { channels });

    expect((await notifications.getPermissions()).notifications).toBe(true);
  });

  test("iOS lacks none of Android's own permissions", async () => {
    const { notifications } = launchOn('ios');

    expect(await notifications.getPermissions()).toEqual({
      notifications: true,
      exactAlarms: true,
      fullScreen: true,
    });
  });
});

describe('opening', () => {
  test('the notification that launched an Android app is delivered', async () => {
    const launch = { notification: welfareCheck };
    const { notifications } = launchOn('android', { launch });

    expect(await new Promise(notifications.onOpen)).toEqual(welfareCheck.data);
  });

  test.each([
    ['PRESS', 1],
    ['DISMISSED', 0],
    ['DELIVERED', 0],
  ])('a %s event counts as %i openings', async (type, openings) => {
    const { notifications, handleEvent, EventType } = launchOn('ios');
    const listener = jest.fn();
    notifications.onOpen(listener);

    await handleEvent({
      type: EventType[type],
      detail: { notification: news },
    });

    expect(listener).toHaveBeenCalledTimes(openings);
  });
});

describe('a delivery in the background', () => {
  async function isAwakeAfter(ms, notification) {
    const { notifications, native, handleEvent, EventType } =
      launchOn('android');
    await notifications.show(notification);
    const [delivered] = native.displayNotification.mock.calls[0];
    const event = {
      type: EventType.DELIVERED,
      detail: { notification: delivered },
    };

    let isAwake = true;
    void handleEvent(event).then(() => (isAwake = false));
    await jest.advanceTimersByTimeAsync(ms);
    return isAwake;
  }

  test('an urgent alert keeps the app awake while it starts', async () => {
    expect(await isAwakeAfter(20_000, welfareCheck)).toBe(true);
  });

  test("it lets go within notifee's minute", async () => {
    expect(await isAwakeAfter(59_000, welfareCheck)).toBe(false);
  });

  test('an ordinary notification lets go at once', async () => {
    expect(await isAwakeAfter(0, news)).toBe(false);
  });
});

test('the app goes back behind the lock screen when told to stop', () => {
  const { notifications, lockScreen } = launchOn('android');

  const stop = notifications.showOverLockScreen();
  stop();

  expect(lockScreen.setShownOverLockScreen.mock.calls).toEqual([
    [true],
    [false],
  ]);
});
