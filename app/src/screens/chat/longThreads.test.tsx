import { aChat } from '@rotalight/dev/testing/chat';
import { openTab, tap } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

const server = useServerProcess();

async function anOpenThreadOf(count: number) {
  const chat = await aChat(server);
  await chat.fillWith(count);
  const phone = await aPhoneOf(server, chat.worker);
  await openTab('Chat');
  await tap(/Harbour Staffing/);
  await waitFor(() =>
    expect(phone.network.calls).toContain(`POST ${chat.path}/read`),
  );
  return { ...chat, phone };
}

async function missWhileSocketIsDown(count: number) {
  const { phone, fillWith } = await anOpenThreadOf(1);
  phone.network.setSocketDown(true);
  await fillWith(count);
  phone.network.setSocketDown(false);
  await waitFor(() => expect(listed()).toContain(`Message ${count + 1}`));
  return phone;
}

/** Oldest first. The list draws only the few that are in view. */
function listed(): string[] {
  const lines = screen.UNSAFE_getByType(FlatList).props.data;
  return lines
    .map((line: { message: { body: string } }) => line.message.body)
    .reverse();
}

function numbered(count: number) {
  return Array.from({ length: count }, (_, n) => `Message ${n + 1}`);
}

test('250 messages sent while the socket is down all arrive, in order', async () => {
  await missWhileSocketIsDown(250);
  expect(listed()).toEqual(numbered(251));
});

test('a message whose event was lost is fetched when the next one arrives', async () => {
  const { fillWith, agencySays } = await anOpenThreadOf(1);
  await fillWith(1);
  await agencySays('Message 3');
  await waitFor(() => expect(listed()).toEqual(numbered(3)));
});

test('scrolling back fetches the earlier page', async () => {
  await anOpenThreadOf(60);
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
  await waitFor(() => expect(listed()).toEqual(numbered(60)));
});

test('in a thread of 5,000 messages, typing redraws no bubble', async () => {
  await missWhileSocketIsDown(4999);
  // Each draw of a bubble gives its text new props.
  const drawn = () =>
    screen.getAllByText(/^Message \d/).map(text => text.props);
  const before = drawn();

  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  expect(drawn().filter(props => !before.includes(props))).toEqual([]);
});

test('a thread of 5,000 messages stores only its end', async () => {
  const phone = await missWhileSocketIsDown(4999);
  const stored = JSON.stringify(await phone.device.storage.getUnder(''));
  expect(stored).toContain('Message 4990');
  expect(stored).not.toContain('Message 4900');
});
