import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formDesignSchema } from './forms';

const question = { key: 'where', label: 'Where?', type: 'shortText' };

function problemWith(...fields) {
  return formDesignSchema.safeParse({ title: 'Incident', fields }).error
    .issues[0].message;
}

test('a form needs a question', () => {
  assert.equal(problemWith(), 'Add at least one question.');
});

test('two questions can’t share a key', () => {
  assert.equal(
    problemWith(question, question),
    'Give each question its own key.',
  );
});

test('a key can’t be a property that every object has', () => {
  assert.equal(
    problemWith({ ...question, key: 'constructor' }),
    'This key is reserved.',
  );
});

test('a choice needs two options', () => {
  assert.equal(
    problemWith({ ...question, type: 'choice', options: ['Yard'] }),
    'Give at least two options.',
  );
});
