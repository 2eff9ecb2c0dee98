import { attach } from '@rotalight/dev/testing/attachments';
import { anAgency, aWorker, today } from '@rotalight/dev/testing/builders';
import { anOpenExpenseForm } from '@rotalight/dev/testing/expenseForm';
import { openFromMenu, tap, typeInto } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { aReportForm } from '@rotalight/dev/testing/reports';
import { aPastShift, reject, signFor } from '@rotalight/dev/testing/timesheets';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor } from '@testing-library/react-native';

const server = useServerProcess();

/** A phone that has signal, and a timesheet that never gets through. */
async function aStuckTimesheet() {
  const { agency, worker, shift } = await aPastShift(server);
  const phone = await aPhoneOf(server, worker);
  phone.network.sabotage(call => call === 'POST /timesheets' && 500);
  await openFromMenu('Timesheets');
  await tap(/Receptionist/);
  await typeInto('Notes', 'Covered the desk');
  await typeInto('Type your name to confirm', 'Ana Silva');
  await tap('Submit timesheet');
  await screen.findByText('Queued');

  const letItThrough = () => phone.network.sabotage(() => false);
  return { agency, worker, shift, phone, letItThrough };
}

/** It is refused because the worker has signed on another phone meanwhile. */
async function openRefusal() {
  const stuck = await aStuckTimesheet();
  const other = await signFor(stuck.worker, stuck.shift);
  stuck.letItThrough();
  await tap('1 could not be sent. See why.');
  return { ...stuck, other };
}

describe('the strip', () => {
  test('it speaks up only once a send is slow', async () => {
    const { phone } = await aStuckTimesheet();
    expect(screen.queryByText(/Still trying/)).not.toBeOnTheScreen();

    await phone.setTime(today('08:46'));

    expect(await screen.findByText(/Still trying to send 1/)).toBeOnTheScreen();
  });

  test('offline, it opens the list of what waits', async () => {
    const { phone } = await aStuckTimesheet();
    phone.setOnline(false);
    await tap('Offline. 1 to send when you reconnect.');

    expect(
      await screen.findByText(/^Receptionist, Harbour House, Sun/),
    ).toBeOnTheScreen();
  });
});

describe('a refused write', () => {
  test('it says why', async () => {
    await openRefusal();
    expect(
      await screen.findByText(/already has your timesheet/),
    ).toBeOnTheScreen();
  });

  test('it is discarded after a question', async () => {
    await openRefusal();
    await tap('Discard');
    await screen.findByText('Discard this for good?');
    await tap('Discard');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });

  test('it leads back to its form, and is replaced by what is sent from there', async () => {
    const { agency, worker, other } = await openRefusal();
    await reject(agency, other);
    await tap('Open');
    await tap('Submit timesheet');
    await screen.findByText('Submitted');

    const { items } = (await worker.get('/timesheets')).body;
    expect(items).toMatchObject([{ notes: 'Covered the desk' }]);
    expect(screen.queryByText(/could not be sent/)).not.toBeOnTheScreen();
  });

  test('an expense leads back to its form, filled in', async () => {
    const { phone, fillIn } = await anOpenExpenseForm(server);
    await fillIn();
    phone.network.failOnce('POST /files', 413);
    await tap('Submit');
    await tap('1 could not be sent. See why.');
    await tap('Open');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('25.40');
  });

  test('a report leads back to its form, filled in', async () => {
    const agency = await anAgency(server);
    await aReportForm(agency);
    const phone = await aPhoneOf(server, await aWorker(agency));
    await openFromMenu('Reports');
    await tap('Incident');
    await typeInto('What happened?', 'A leak');
    await attach(phone);
    phone.network.failOnce('POST /files', 413);
    await tap('Submit report');
    await screen.findByText('Not accepted');
    await tap('1 could not be sent. See why.');
    await tap('Open');

    expect(await screen.findByLabelText('What happened?')).toHaveDisplayValue(
      'A leak',
    );
  });
});

describe('the reminder', () => {
  const expectReminders = (phone, titles) =>
    waitFor(() =>
      expect(phone.getScheduledNotifications().map(each => each.title)).toEqual(
        titles,
      ),
    );

  async function leaveTheApp() {
    const stuck = await aStuckTimesheet();
    stuck.phone.setForeground(false);
    await expectReminders(stuck.phone, ['Not sent yet: 1']);
    return stuck;
  }

  test('it rings ten minutes after the app is left and killed', async () => {
    const { phone } = await leaveTheApp();
    screen.unmount();
    await phone.setTime(today('08:55'));
    expect(phone.getShownNotifications()).toHaveLength(1);
  });

  test('it is withdrawn when the worker comes back', async () => {
    const { phone } = await leaveTheApp();
    phone.setForeground(true);
    await expectReminders(phone, []);
  });

  test('it is withdrawn when the write gets through after all', async () => {
    const { phone, letItThrough } = await leaveTheApp();
    letItThrough();
    await expectReminders(phone, []);
  });
});
