import { chooseApiUrl } from './buildSettings';

const metroAt = host => `http://${host}:8081/index.bundle?platform=android`;

test('the set address wins over the machine that runs Metro', () => {
  expect(chooseApiUrl('https://rota.example.com', metroAt('localhost'))).toBe(
    'https://rota.example.com',
  );
});

test('a trailing slash is dropped from the set address', () => {
  expect(chooseApiUrl('https://rota.example.com/', '')).toBe(
    'https://rota.example.com',
  );
});

test.each([
  ['a simulator', 'localhost'],
  ['an Android emulator', '10.0.2.2'],
  ['a phone on the same Wi-Fi', '192.0.2.7'],
  ['an IPv6 network', '[2001:db8::7]'],
])('on %s, a debug build finds the server beside Metro', (_where, host) => {
  expect(chooseApiUrl('', metroAt(host))).toBe(`http://${host}:4000`);
});

test('a built-in bundle with no address names the missing setting', () => {
  expect(() => chooseApiUrl(undefined, 'file:///main.jsbundle')).toThrow(
    'API_URL',
  );
});
