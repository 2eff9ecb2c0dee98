import { addEventListener, configure } from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function heardFrom(...states) {
  const heard = [];
  createConnectivity('').watch(isOnline => heard.push(isOnline));
  states.forEach(addEventListener.mock.lastCall[0]);
  return heard;
}

test('the connection is tested against our own server', () => {
  createConnectivity('https://rota.example.com');

  expect(configure.mock.lastCall[0].reachabilityUrl).toBe(
    'https://rota.example.com/health',
  );
});

test('a connection that is still being tested counts as online', () => {
  const untested = { isConnected: true, isInternetReachable: null };

  expect(heardFrom(untested)).toEqual([true]);
});

test("Wi-Fi that doesn't reach the server counts as offline", () => {
  const captive = { isConnected: true, isInternetReachable: false };

  expect(heardFrom(captive)).toEqual([false]);
});

test('a change in signal strength alone is not passed on', () => {
  const online = { isConnected: true, isInternetReachable: true };

  expect(heardFrom(online, online)).toEqual([true]);
});
