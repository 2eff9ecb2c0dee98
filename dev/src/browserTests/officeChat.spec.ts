import { expect, test } from '@playwright/test';
import { aMessage, latestConversationOf } from '../testing/chat';
import { testLogins } from '../testLogins';
import { clientOf, openOffice } from './openOffice';
import { useDevStack } from './useDevStack';

const stack = useDevStack();

async function anOpenThread(page) {
  const worker = await clientOf(stack, testLogins.employee);
  const { id } = await latestConversationOf(worker);
  await openOffice(page, stack, `chat?conversation=${id}`);
  await page.getByRole('log').getByText('Thank you.').waitFor();
  return {
    workerSays: body => aMessage(worker, id, body),
    onThePhone: () => latestConversationOf(worker),
  };
}

async function writeNews(page, text) {
  await openOffice(page, stack, 'news');
  await page.getByRole('button', { name: 'Write news' }).click();
  await page.getByLabel('Title').fill('Bank holiday');
  await page.getByLabel('Text').fill(text);
}

test('a worker’s message shows in the open thread by itself', async ({
  page,
}) => {
  const { workerSays } = await anOpenThread(page);
  await workerSays('Which gate?');
  await expect(page.getByRole('log')).toContainText('Which gate?');
});

test('a message in the open thread is marked as read', async ({ page }) => {
  const { workerSays, onThePhone } = await anOpenThread(page);
  const { cursor } = await workerSays('I am outside.');
  await expect.poll(onThePhone).toMatchObject({ readUpTo: cursor });
});

test('Enter sends a reply to the worker', async ({ page }) => {
  const { onThePhone } = await anOpenThread(page);
  await page.getByLabel('Reply').fill('The north gate');
  await page.keyboard.press('Enter');
  await expect
    .poll(onThePhone)
    .toMatchObject({ lastMessage: { body: 'The north gate' } });
});

test('the preview links only what a phone would open', async ({ page }) => {
  await writeNews(page, '[Call](tel:123) or [look](http://example.com)');
  const preview = page.getByRole('group', { name: 'Preview' });
  await expect(preview.getByRole('link')).toHaveText(['Call']);
});

test('published news is listed', async ({ page }) => {
  await writeNews(page, 'We close on Monday.');
  await page.getByRole('button', { name: 'Publish to all staff' }).click();
  await expect(page.getByRole('table')).toContainText('Bank holiday');
});
