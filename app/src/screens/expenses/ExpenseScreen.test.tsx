import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { anExpense } from '@rotalight/dev/testing/expenses';
import { openFromMenu, tap, typeInto } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor } from '@testing-library/react-native';

const server = useServerProcess();

async function openClaim(status, reason = null) {
  const worker = await aWorker(await anAgency(server));
  const claim = await anExpense(worker);
  await server.query(
    'update expense_claims set status = $1, rejection_reason = $2 where id = $3',
    [status, reason, claim.id],
  );
  const phone = await aPhoneOf(server, worker);
  await openFromMenu('Expenses');
  await tap(/Train to the site/);
  return { worker, claim, phone };
}

test.each([
  ['submitted', null, 'Your agency has this, and will review it.'],
  ['approved', null, 'Your agency has agreed to pay this.'],
  ['rejected', 'Too high', 'Your agency rejected this: Too high'],
  ['paid', null, 'Your agency has paid this.'],
])('a claim that is %s says so', async (status, reason, message) => {
  await openClaim(status, reason);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a sent claim’s receipt is fetched and shown', async () => {
  const { phone } = await openClaim('submitted');
  await tap('Open Receipt');
  await waitFor(() =>
    expect(phone.viewedFiles).toMatchObject([{ title: 'Receipt' }]),
  );
});

test('a rejected claim can be corrected as a new one, with the same receipt', async () => {
  const { worker, claim } = await openClaim('rejected', 'Too high');
  await tap('Correct and claim again');
  await typeInto('Amount', '10');
  await tap('Submit');
  await screen.findByText('Submitted');

  expect((await worker.get('/expenses')).body.items).toContainEqual(
    expect.objectContaining({ amount: '10.00', receipt: claim.receipt }),
  );
});
