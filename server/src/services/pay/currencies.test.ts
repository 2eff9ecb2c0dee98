import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aShift, aWorker } from '@rotalight/dev/testing/builders';
import {
  addPayRun,
  anApprovedDay,
  anInvoicingAgency,
  aPayslipRow,
  aSubcontractor,
  issueInvoice,
  payOf,
} from '@rotalight/dev/testing/pay';
import { useTestServer } from '@rotalight/dev/testing/useTestServer';

const server = useTestServer();

async function anAgencyPaying(currency) {
  const agency = await anInvoicingAgency(server);
  await server.query('update agencies set currency = $2 where id = $1', [
    agency.id,
    currency,
  ]);
  return agency;
}

for (const [currency, payRate, pay] of [
  ['GBP', '12.5', '91.67'],
  ['JPY', '1250.00', '9167'],
  ['JOD', '4.255', '31.203'],
]) {
  test(`7 h 20 min at ${payRate} ${currency} pays ${pay}`, async () => {
    const shift = await aShift(await anAgencyPaying(currency), {
      payRate,
      breakMin: 40,
    });
    assert.equal(shift.estimatedPay, pay);
  });
}

for (const [currency, payRate] of [
  ['GBP', '12.505'],
  ['GBP', '1,250'],
  ['JPY', '1250.5'],
]) {
  test(`a rate of ${payRate} ${currency} is refused`, async () => {
    await assert.rejects(
      aShift(await anAgencyPaying(currency), { payRate }),
      /payRate/,
    );
  });
}

test('an invoice in yen is the sum of its whole lines, with whole VAT', async () => {
  const agency = await anAgencyPaying('JPY');
  const worker = await aSubcontractor(agency, { vatNumber: 'T1234567' });
  for (const date of ['2027-02-22', '2027-02-23']) {
    await anApprovedDay(agency, worker, date, { payRate: '1001' });
  }
  const { body } = await issueInvoice(agency, worker);
  assert.deepEqual(
    [body.gross, body.vat, body.net],
    ['15016', '3003', '18019'],
  );
});

async function netOfPayslipInDinars(amounts) {
  const agency = await anAgencyPaying('JOD');
  const worker = await aWorker(agency);
  await addPayRun(agency, [aPayslipRow(worker, amounts)]);
  return (await payOf(worker)).map(payslip => payslip.net);
}

test('a payslip in dinars keeps its three decimals', async () => {
  const amounts = { gross: '478.505', deductions: '66', net: '412.505' };
  assert.deepEqual(await netOfPayslipInDinars(amounts), ['412.505']);
});

test('1,250 dinars on a payslip could be read two ways, and is refused', async () => {
  const amounts = { gross: '"1,250"', deductions: '0', net: '"1,250"' };
  assert.deepEqual(await netOfPayslipInDinars(amounts), []);
});
