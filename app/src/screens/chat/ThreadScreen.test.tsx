import { createChatFake } from '@rotalight/dev/standIns/chatFake';
import { sampleFiles } from '@rotalight/dev/standIns/sampleFiles';
import type { TestControls } from '@rotalight/dev/standIns/testDevice';
import { aChat } from '@rotalight/dev/testing/chat';
import { openTab, tap, typeInto } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { START_TIME, today } from '@rotalight/dev/testing/time';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor } from '@testing-library/react-native';

const server = useServerProcess();

async function openThread() {
  await openTab('Chat');
  await tap(/Harbour Staffing/);
  await screen.findByLabelText('Message');
}

async function anOpenThread() {
  const chat = await aChat(server);
  const phone = await aPhoneOf(server, chat.worker);
  await openThread();
  return { ...chat, phone };
}

async function send(text: string) {
  await typeInto('Message', text);
  await tap('Send');
}

async function sendPhoto(phone: Pick<TestControls, 'setNextFilePick'>) {
  phone.setNextFilePick(sampleFiles.jpeg());
  await tap('Add a photo');
  await tap('Take a photo');
  await screen.findByText('receipt.jpg');
  await send('This gate?');
}

test('acceptance 11: the agency’s message shows in the open thread with no refresh', async () => {
  const { agencySays, phone } = await anOpenThread();
  phone.network.sabotage(() => 'hang');
  await agencySays('Free on Friday?');
  expect(await screen.findByText('Free on Friday?')).toBeOnTheScreen();
});

test('a message shows as queued, then sent, then read', async () => {
  const { coordinator, path, phone } = await anOpenThread();
  phone.setOnline(false);
  await send('Is there parking?');
  await screen.findByText('Queued');

  phone.setOnline(true);
  await screen.findByText('08:45 · Sent');

  await coordinator.post(`/admin${path}/read`, { cursor: '1' });
  expect(await screen.findByText('08:45 · Read')).toBeOnTheScreen();
});

test('a message resent after a lost acknowledgement shows once on both sides', async () => {
  const { phone, storedMessages } = await anOpenThread();
  phone.network.deafenSocket();
  await send('On my way');
  await waitFor(async () => expect(await storedMessages()).toHaveLength(1));

  phone.network.setSocketDown(true);
  phone.network.setSocketDown(false);
  await waitFor(async () =>
    expect(await phone.device.storage.getUnder('outbox/')).toEqual({}),
  );

  expect(screen.getAllByText('On my way')).toHaveLength(1);
  expect(await storedMessages()).toHaveLength(1);
});

test('a message is sent though the network blocks sockets', async () => {
  const { phone } = await anOpenThread();
  phone.network.setSocketDown(true);
  await send('On my way');
  expect(await screen.findByText('08:45 · Sent')).toBeOnTheScreen();
});

test('a socket reopens with a fresh token after the old one expires', async () => {
  const { agencySays, phone } = await anOpenThread();
  phone.network.setSocketDown(true);
  await phone.setTime(today('10:00'));
  await agencySays('Still there?');
  phone.network.setSocketDown(false);
  expect(await screen.findByText('Still there?')).toBeOnTheScreen();
});

test('a photo reaches the agency', async () => {
  const { phone, storedMessages } = await anOpenThread();
  await sendPhoto(phone);
  await screen.findByText('08:45 · Sent');

  expect(await storedMessages()).toMatchObject([
    { attachmentMime: 'image/jpeg' },
  ]);
});

test('a photo opens at full size', async () => {
  const { phone } = await anOpenThread();
  await sendPhoto(phone);
  await screen.findByText('08:45 · Sent');
  await tap('Open Photo');
  expect(
    await screen.findByRole('heading', { name: 'Photo' }),
  ).toBeOnTheScreen();
});

test('a refused message outlives a restart, and can be sent again', async () => {
  const { phone } = await anOpenThread();
  // The upload seems to work, so the server is sent a message with no photo.
  phone.network.failOnce('POST /files', 204);
  await sendPhoto(phone);
  await screen.findByText('Not accepted');

  phone.restart();
  await openThread();
  await tap('Retry');
  await screen.findByText('08:45 · Sent');

  expect(screen.getAllByText('This gate?')).toHaveLength(1);
});

test('a refused message opens from the outbox, and is sent again with its photo', async () => {
  const { phone } = await anOpenThread();
  phone.network.failOnce('POST /files', 204);
  await sendPhoto(phone);
  await tap('1 could not be sent. See why.');
  await tap('Open');
  await tap('Retry');

  expect(await screen.findByText('08:45 · Sent')).toBeOnTheScreen();
});

test('an empty message says what it lacks', async () => {
  await anOpenThread();
  await send('  ');
  expect(
    await screen.findByText('Write a message, or add a photo.'),
  ).toBeOnTheScreen();
});

test('a message that can’t be saved stays in the composer', async () => {
  const { phone } = await anOpenThread();
  phone.setStorageFull(true);
  await send('Running late');
  await screen.findByText(/storage is full/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Running late');
});

test('each day has a divider', async () => {
  const { agencySays, phone } = await anOpenThread();
  await agencySays('Monday');
  await phone.setTime('2027-03-02T09:00:00Z');
  await agencySays('Tuesday');

  expect(await screen.findByText('Yesterday')).toBeOnTheScreen();
  expect(await screen.findByText('Today')).toBeOnTheScreen();
});

test('a question and its answer both show, over the in-process chat', async () => {
  const parties = await aChat(server);
  const chat = createChatFake(parties);
  await aPhoneOf(server, parties.worker, { createSocket: chat.createSocket });
  await openThread();

  await send('Which gate?');
  await screen.findByText('08:45 · Sent');
  chat.agencySays('The north gate', START_TIME);

  expect(await screen.findByText('The north gate')).toBeOnTheScreen();
  expect(chat.messages.map(message => message.body)).toEqual([
    'Which gate?',
    'The north gate',
  ]);
});
