import { EventEmitter } from 'node:events';
import { watchForGaps } from './socket';

jest.useFakeTimers();

function aWatchedSocket(...events) {
  const socket = new EventEmitter();
  const onGap = jest.fn();
  const stop = watchForGaps(socket, onGap);
  events.forEach(event => socket.emit(event));
  return { onGap, stop };
}

test('a socket that opens at its first try adds no calls to the launch', () => {
  const { onGap } = aWatchedSocket('connect');
  jest.advanceTimersByTime(29_000);
  expect(onGap).not.toHaveBeenCalled();
});

test('the moment before a first opening is caught up on after the launch', () => {
  const { onGap } = aWatchedSocket('connect');
  jest.advanceTimersByTime(30_000);
  expect(onGap).toHaveBeenCalledTimes(1);
});

test.each(['connect_error', 'disconnect'])(
  'an opening after a %s is caught up on at once',
  mishap => {
    const { onGap } = aWatchedSocket(mishap, 'connect');
    jest.advanceTimersByTime(0);
    expect(onGap).toHaveBeenCalledTimes(1);
  },
);

test('a stopped watch catches up on nothing', () => {
  const { onGap, stop } = aWatchedSocket('connect');
  stop();
  jest.runAllTimers();
  expect(onGap).not.toHaveBeenCalled();
});
