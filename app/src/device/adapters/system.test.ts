import { AppState } from 'react-native';
import { system } from './system';

function heardFrom(state) {
  const heard = [];
  system.watchForeground(isInFront => heard.push(isInFront));
  AppState.addEventListener.mock.lastCall[1](state);
  return heard;
}

test('going to the background is leaving the app', () => {
  expect(heardFrom('background')).toEqual([false]);
});

test('a permission prompt on iOS is not', () => {
  expect(heardFrom('inactive')).toEqual([]);
});
