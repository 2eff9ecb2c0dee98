import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mapInSlices } from './inSlices';

test('other work gets a turn during a long loop', async context => {
  let nowMs = 0;
  context.mock.method(performance, 'now', () => (nowMs += 100));
  const order = [];

  setImmediate(() => order.push('other work'));
  await mapInSlices(['first', 'last'], item => order.push(item));

  assert.deepEqual(order, ['first', 'other work', 'last']);
});
