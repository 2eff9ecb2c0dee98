import { randomBytes } from 'node:crypto';
import type { Settings } from '../../config/settings';
import type { CallerContext } from '../../context';
import { insertFeed, selectFeed } from './queries';

const TOKEN_BYTES = 24;

function linkTo({ PUBLIC_URL }: Settings, token: string): string {
  return `${PUBLIC_URL}/calendar/${token}/shifts.ics`;
}

export async function readFeedLink({ db, settings, caller }: CallerContext) {
  const feed = await selectFeed(db, caller.userId);
  return { url: feed && linkTo(settings, feed.token) };
}

export async function createFeedLink({ db, settings, caller }: CallerContext) {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const feed = await insertFeed(db, caller.userId, token);
  return { url: linkTo(settings, feed.token) };
}
