import { aWorker } from '@rotalight/dev/testing/builders';
import { anOpenExpenseForm } from '@rotalight/dev/testing/expenseForm';
import { openFromMenu, tap, typeInto } from '@rotalight/dev/testing/gestures';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor } from '@testing-library/react-native';

const server = useServerProcess();

async function aDraft() {
  const form = await anOpenExpenseForm(server);
  await form.fillIn();
  await tap('Save draft');
  await screen.findByText('Draft');
  return form;
}

async function handOver(phone, worker) {
  await tap('Back');
  await openFromMenu('Sign out');
  await phone.signIn(worker);
  await openFromMenu('Expenses');
}

test('a draft outlives the app and its temporary files, and becomes the claim', async () => {
  const { phone, storedClaims } = await aDraft();
  phone.clearTemporaryFiles();
  phone.restart();
  await openFromMenu('Expenses');
  await tap(/Draft/);
  await tap('Submit');
  await screen.findByText('Submitted');

  expect(screen.queryByText('Draft')).not.toBeOnTheScreen();
  expect(await storedClaims()).toMatchObject([
    { amount: '25.40', receipt: { mime: 'image/jpeg' } },
  ]);
});

test('a draft can be saved half filled in', async () => {
  await anOpenExpenseForm(server);
  await typeInto('Description', 'Taxi home');
  await tap('Save draft');
  expect(await screen.findByText('Taxi home')).toBeOnTheScreen();
});

test('a draft is still there after signing out and in', async () => {
  const { phone, worker } = await aDraft();
  await handOver(phone, worker);
  expect(await screen.findByText('Draft')).toBeOnTheScreen();
});

test('the next person to sign in doesn’t see a draft', async () => {
  const { agency, phone } = await aDraft();
  await handOver(phone, await aWorker(agency));
  expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
});

test('an edited draft replaces the old one and its copy of the receipt', async () => {
  const { phone } = await aDraft();
  await tap(/Draft/);
  await typeInto('Amount', '30');
  await tap('Save draft');
  await screen.findByText('£30.00');

  expect(screen.getAllByText('Draft')).toHaveLength(1);
  expect(phone.getKeptFiles()).toHaveLength(1);
});

test('a deleted draft takes its receipt with it', async () => {
  const { phone } = await aDraft();
  await tap(/Draft/);
  await tap('Delete draft');
  await screen.findByText('Delete this draft?');
  await tap('Delete draft');
  await screen.findByText('No expenses yet');
  expect(phone.getKeptFiles()).toEqual([]);
});

test('a draft that can’t be stored stays on its form', async () => {
  const { phone } = await anOpenExpenseForm(server);
  await typeInto('Amount', '12');
  phone.setStorageFull(true);
  await tap('Save draft');
  await screen.findByText(/storage is full/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
});

test('a draft that outlives the queueing of its claim has gone at the next launch', async () => {
  const { phone } = await aDraft();
  const { storage } = phone.device;
  jest.spyOn(storage, 'remove').mockReturnValueOnce(new Promise(() => {}));
  phone.setOnline(false);
  await tap(/Draft/);
  await tap('Submit');
  await waitFor(() => expect(storage.remove).toHaveBeenCalled());

  phone.restart();
  await openFromMenu('Expenses');

  expect(await storage.getUnder('expenseDrafts/')).toEqual({});
});
