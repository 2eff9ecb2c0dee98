import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dividerDate, lastUnbroken, mergeMessages } from './thread';

const at = (...positions: number[]) =>
  positions.map(position => ({ cursor: String(position) }));

test('messages that arrive out of order are put in the server’s', () => {
  assert.deepEqual(mergeMessages(at(8, 11), at(10, 9)), at(8, 9, 10, 11));
});

test('a message that arrives twice shows once', () => {
  assert.deepEqual(mergeMessages(at(1, 2), at(2, 3)), at(1, 2, 3));
});

test('catching up starts from the newest message', () => {
  assert.equal(lastUnbroken(at(4, 5, 6))?.cursor, '6');
});

test('catching up starts before a gap', () => {
  assert.equal(lastUnbroken(at(4, 5, 7))?.cursor, '5');
});

test('a new day starts at the reader’s midnight', () => {
  const [earlier, later] = ['2027-03-01T23:00Z', '2027-03-02T01:00Z'];
  assert.equal(dividerDate(later, earlier, 'Europe/London'), '2027-03-02');
  assert.equal(dividerDate(later, earlier, 'America/New_York'), null);
});
