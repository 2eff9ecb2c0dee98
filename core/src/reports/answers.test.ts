import assert from 'node:assert/strict';
import { test } from 'node:test';
import { answersTo } from './answers';

function answer(type, given, { required = true } = {}) {
  const field = {
    key: 'it',
    label: 'It',
    type,
    required,
    options: ['Low', 'High'],
  };
  return answersTo([field]).safeParse(given === undefined ? {} : { it: given });
}

for (const [type, given, stored] of [
  ['shortText', ' Gate 2 ', 'Gate 2'],
  ['number', '-18,5', '-18.5'],
  ['number', '-.5', '-0.5'],
  ['number', '0', '0'],
  ['date', '2027-02-01', '2027-02-01'],
  ['yesNo', 'no', 'no'],
  ['choice', 'High', 'High'],
]) {
  test(`a ${type} question stores "${given}" as ${stored}`, () => {
    assert.deepEqual(answer(type, given).data, { it: stored });
  });
}

for (const [type, given, problem] of [
  ['shortText', '  ', 'invalid.required'],
  ['longText', '', 'invalid.required'],
  ['number', 'ten', 'invalid.number'],
  ['date', '2027-02-30', 'invalid.date'],
  ['yesNo', 'maybe', 'invalid.yesOrNo'],
  ['choice', 'Medium', 'invalid.option'],
]) {
  test(`a required ${type} question refuses "${given}"`, () => {
    assert.equal(answer(type, given).error.issues[0].message, problem);
  });
}

test('a required question can’t be left out', () => {
  assert.equal(
    answer('date', undefined).error.issues[0].message,
    'invalid.required',
  );
});

test('an optional question that is left out or blank has no answer', () => {
  for (const blank of [undefined, null, ' ']) {
    assert.deepEqual(answer('number', blank, { required: false }).data, {
      it: null,
    });
  }
});
