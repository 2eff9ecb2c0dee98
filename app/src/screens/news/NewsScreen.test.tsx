import { anAgency, aWorker } from '@rotalight/dev/testing/builders';
import { openFromMenu, tap } from '@rotalight/dev/testing/gestures';
import { aNewsItem } from '@rotalight/dev/testing/news';
import { aPhoneOf } from '@rotalight/dev/testing/phone';
import { useServerProcess } from '@rotalight/dev/testing/useServerProcess';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

const server = useServerProcess();

async function lookAtNews(body = 'Collect yours from the office.') {
  const agency = await anAgency(server);
  const worker = await aWorker(agency);
  const phone = await aPhoneOf(server, worker);
  await openFromMenu('News');
  const item = await aNewsItem(agency, { body });
  await screen.findByText('1 unread');
  const unreadOnServer = async () =>
    (await worker.get('/news/unread')).body.count;
  return { agency, phone, item, unreadOnServer };
}

async function openItem() {
  await tap(/New uniforms/);
  await screen.findByText('1 March 2027');
}

test('opening an item clears its unread mark', async () => {
  await lookAtNews();
  expect(screen.getByText('New')).toBeOnTheScreen();
  await openItem();
  await tap('Back');
  await screen.findByRole('button', { name: /New uniforms/ });
  expect(screen.queryByText('New')).not.toBeOnTheScreen();
});

test('an item read with no signal is marked on the server after a restart', async () => {
  const { phone, unreadOnServer } = await lookAtNews();
  phone.setOnline(false);
  await openItem();
  phone.restart();
  phone.setOnline(true);
  await waitFor(async () => expect(await unreadOnServer()).toBe(0));
});

test('everything can be marked as read at once', async () => {
  const { agency, unreadOnServer } = await lookAtNews();
  await aNewsItem(agency, { title: 'Bank holiday' });
  await screen.findByText('Bank holiday');
  await tap('Mark all as read');
  await waitFor(async () => expect(await unreadOnServer()).toBe(0));
});

test('an https link opens', async () => {
  const { phone } = await lookAtNews(
    'See the [sizes](https://example.com/sizes).',
  );
  await openItem();
  await tap('sizes', 'link');
  expect(phone.openedUrls).toEqual(['https://example.com/sizes']);
});

test('an http link is only text', async () => {
  await lookAtNews('See the [sizes](http://example.com/sizes).');
  await openItem();
  expect(screen.getByText('sizes')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

test('a picture from another host shows as its words', async () => {
  await lookAtNews('![The jacket](https://example.com/jacket.png)');
  await openItem();
  expect(screen.getByText('The jacket')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).not.toBeOnTheScreen();
});

test('a withdrawn item leaves the open list', async () => {
  const { agency, item } = await lookAtNews();
  await agency.coordinator.delete(`/admin/news/${item.id}`);
  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
});
