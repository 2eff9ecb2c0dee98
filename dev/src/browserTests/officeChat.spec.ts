import { expect } from '@playwright/test';
import { aMessage, latestConversationOf } from '../testing/chat';
import { test } from './officeTest';

let conversationId;

test.beforeEach(async ({ page, worker, openOffice }) => {
  conversationId = (await latestConversationOf(worker)).id;
  await openOffice(`chat?conversation=${conversationId}`);
  await page.getByRole('log').getByText('No messages yet.').waitFor();
});

test('a worker’s message shows in the open thread by itself', async ({
  page,
  worker,
}) => {
  await aMessage(worker, conversationId, 'Which gate?');
  await expect(page.getByRole('log')).toContainText('Which gate?');
});

test('a message in the open thread is marked as read', async ({ worker }) => {
  const { cursor } = await aMessage(worker, conversationId, 'I am outside.');
  await expect
    .poll(() => latestConversationOf(worker))
    .toMatchObject({ readUpTo: cursor });
});

test('Enter sends a reply to the worker', async ({ page, worker }) => {
  await page.getByLabel('Reply').fill('The north gate');
  await page.keyboard.press('Enter');
  await expect
    .poll(() => latestConversationOf(worker))
    .toMatchObject({ lastMessage: { body: 'The north gate' } });
});
