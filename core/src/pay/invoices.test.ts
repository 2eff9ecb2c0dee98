import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { invoiceTotals } from './invoices';

const asAmount = pence => (pence / 100).toFixed(2);

test('VAT is rounded once on the sum, and not on each line', () => {
  assert.equal(invoiceTotals(['0.03', '0.03', '0.03'], '20').vat, '0.02');
});

test('half a penny of VAT rounds up', () => {
  assert.equal(invoiceTotals(['20.10'], '5').vat, '1.01');
});

test('the total is what whole pennies give', () => {
  const lines = fc.array(fc.nat(100_000), { minLength: 1, maxLength: 60 });
  fc.assert(
    fc.property(lines, fc.nat(100), (pence, percent) => {
      const gross = pence.reduce((sum, each) => sum + each, 0);
      const vat = Math.floor((gross * percent + 50) / 100);
      const { net } = invoiceTotals(pence.map(asAmount), String(percent));
      assert.equal(net, asAmount(gross + vat));
    }),
    { seed: 1 },
  );
});
