import { aChat, latestConversationOf } from '@rotalight/dev/testing/chat';
import { openTab, tap } from '@rotalight/dev/testing/gestures';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor, within } from '@testing-library/react-native';

const server = useServerProcess();

async function twoUnreadMessages() {
  const chat = await aChat(server);
  const phone = await aPhoneOf(server, chat.worker);
  await chat.agencySays('Good morning');
  await chat.agencySays('Free on Friday?');
  await screen.findByRole('tab', { name: 'Chat, 2 unread' });
  return { ...chat, phone };
}

async function readTwoMessages() {
  const chat = await twoUnreadMessages();
  await openTab('Chat');
  await tap(/Free on Friday/);
  await waitFor(async () =>
    expect(await latestConversationOf(chat.worker)).toMatchObject({
      unreadCount: 0,
    }),
  );
  return chat;
}

test('Home, the tab and the menu show the same unread count', async () => {
  await twoUnreadMessages();
  const tile = screen.getByRole('button', { name: /Unread messages/ });
  const menu = screen.getByLabelText('Menu', { includeHiddenElements: true });
  expect(within(tile).getByText('2')).toBeOnTheScreen();
  expect(menu).toHaveTextContent(/Chat2/);
});

test('opening a thread clears its count', async () => {
  await readTwoMessages();
  await tap('Back');
  expect(await screen.findByRole('tab', { name: 'Chat' })).toHaveTextContent(
    'Chat',
  );
});

test('a thread that was never opened can be read offline, after a restart', async () => {
  const { phone } = await twoUnreadMessages();
  phone.setOnline(false);
  phone.restart();
  await openTab('Chat');
  await tap(/Free on Friday/);
  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
});

test('a conversation has one notification, with its latest message', async () => {
  const { phone } = await twoUnreadMessages();
  await waitFor(() =>
    expect(phone.getShownNotifications()).toMatchObject([
      { title: 'Harbour Staffing', body: 'Free on Friday?' },
    ]),
  );
});

test('a message’s notification opens its thread', async () => {
  const { phone, conversationId } = await twoUnreadMessages();
  phone.tapNotification(conversationId);
  expect(await screen.findByText('Good morning')).toBeOnTheScreen();
});

test('the open thread doesn’t ring', async () => {
  const { phone, agencySays } = await readTwoMessages();
  await agencySays('Or Saturday?');
  await screen.findByText('Or Saturday?');
  expect(phone.getShownNotifications()).toEqual([]);
});

test('a thread left open in the background rings, and stays unread', async () => {
  const { phone, worker, agencySays } = await readTwoMessages();
  phone.setForeground(false);
  await agencySays('Or Saturday?');
  await screen.findByLabelText('Chat, 1 unread', {
    includeHiddenElements: true,
  });

  expect(phone.getShownNotifications()).toMatchObject([
    { body: 'Or Saturday?' },
  ]);
  expect(await latestConversationOf(worker)).toMatchObject({ unreadCount: 1 });
});

test('switching chat off takes it from Home and the tabs at once', async () => {
  const { coordinator } = await twoUnreadMessages();
  await coordinator.patch('/admin/config', { enabledModules: ['schedule'] });
  await waitFor(() =>
    expect(screen.queryByRole('tab', { name: /Chat/ })).not.toBeOnTheScreen(),
  );
  expect(screen.queryByText('Unread messages')).not.toBeOnTheScreen();
});
