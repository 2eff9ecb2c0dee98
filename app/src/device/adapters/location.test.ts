import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { location } from './location';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const coords = { latitude: 51.5, longitude: 0, accuracy: 12 };

const answerWith = position =>
  Geolocation.getCurrentPosition.mockImplementation(found => found(position));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['granted', true],
  ['denied', false],
  ['disabled', false],
])('on iOS, the answer %s gives %s', async (answer, isAllowed) => {
  Geolocation.requestAuthorization.mockResolvedValue(answer);

  expect(await location.requestPermission()).toBe(isAllowed);
});

test('on Android, an approximate position is permission enough', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': 'denied',
    'android.permission.ACCESS_COARSE_LOCATION': 'granted',
  });

  expect(await location.requestPermission()).toBe(true);
});

test('a mocked position says so', async () => {
  answerWith({ coords, mocked: true });

  expect(await location.getFix()).toEqual({
    lat: 51.5,
    lng: 0,
    accuracyM: 12,
    mocked: true,
  });
});

test('coordinates that iOS marks as not valid are no fix', async () => {
  answerWith({ coords: { ...coords, accuracy: -1 } });

  expect(await location.getFix()).toBeNull();
});

test('a search that times out is no fix', async () => {
  Geolocation.getCurrentPosition.mockImplementation((_found, failed) =>
    failed({ code: 3 }),
  );

  expect(await location.getFix()).toBeNull();
});

test('a fix is neither an old one nor waited for without end', async () => {
  answerWith({ coords });

  await location.getFix();

  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
    maximumAge: 0,
    timeout: 15_000,
  });
});
