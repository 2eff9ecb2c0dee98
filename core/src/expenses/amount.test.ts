import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inCurrencyDecimals } from '../pay/money';
import { expenseDetailsSchema } from './schemas';

function claim(amount, currency = 'GBP', others = {}) {
  return expenseDetailsSchema.safeParse({
    date: '2027-02-01',
    category: 'travel',
    description: 'Train',
    amount,
    currency,
    ...others,
  });
}

const problemsOf = result => result.error.issues.map(issue => issue.message);

for (const [typed, currency, stored] of [
  ['25,40', 'GBP', '25.40'],
  ['25.4', 'GBP', '25.40'],
  ['10000', 'GBP', '10000.00'],
  ['1.234', 'JOD', '1.234'],
  ['500.00', 'JPY', '500'],
]) {
  test(`${typed} ${currency} is claimed as ${stored}`, () => {
    assert.equal(inCurrencyDecimals(claim(typed, currency).data), stored);
  });
}

for (const [typed, currency, problem] of [
  ['0', 'GBP', 'invalid.amountTooSmall'],
  ['10000.01', 'GBP', 'invalid.amountTooLarge'],
  ['-5', 'GBP', 'invalid.number'],
  ['500.50', 'JPY', 'invalid.amountDecimals'],
  ['1,234', 'GBP', 'invalid.amountDecimals'],
  ['1,200', 'GBP', 'invalid.amountDecimals'],
  ['5', 'pounds', 'invalid.currency'],
]) {
  test(`${typed} ${currency} is refused`, () => {
    assert.deepEqual(problemsOf(claim(typed, currency)), [problem]);
  });
}

test('too many decimals are named together with another field’s problem', () => {
  assert.deepEqual(problemsOf(claim('500.50', 'JPY', { category: null })), [
    'invalid.required',
    'invalid.amountDecimals',
  ]);
});
