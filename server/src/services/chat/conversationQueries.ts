import { id, instant } from '@rotalight/core/api/fields';
import type {
  Conversation,
  ConversationQuery,
  NewConversation,
} from '@rotalight/core/chat/schemas';
import sql, { empty } from 'sql-template-tag';
import { z } from 'zod';
import type { Caller } from '../../context';
import type { Db } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import { andContains } from '../../database/search';
import { searchedText } from '../staff/columns';
import { includes, messageColumns } from './columns';

const sortKey = z.tuple([instant, id]);
const workerName = sql`(users.first_name || ' ' || users.last_name)`;

function unreadMessages({ isFromStaff }: { isFromStaff: boolean }) {
  return sql`messages where conversation_id = conversations.id
    and is_from_staff = ${isFromStaff} and read_at is null`;
}

function conversationsOf(caller: Caller) {
  const isStaff = caller.role === 'staff';
  return sql`
    select conversations.id, conversations.user_id as "userId", conversations.title,
      ${workerName} as "workerName", conversations.active_at as "activeAt",
      (select to_json(newest) from (
        select ${messageColumns} from messages
        where conversation_id = conversations.id and position = last_position) newest
      ) as "lastMessage",
      (select count(*)::int from ${unreadMessages({ isFromStaff: !isStaff })}
      ) as "unreadCount",
      coalesce(
        (select min(position) - 1 from ${unreadMessages({ isFromStaff: isStaff })}),
        last_position)::text as "readUpTo"
    from conversations join users on users.id = conversations.user_id
    where ${includes(caller)}`;
}

/** The most recently active first. */
export async function selectConversations(
  db: Db,
  caller: Caller,
  { search, unread, cursor, limit }: ConversationQuery,
) {
  const before = readCursor(cursor, sortKey);
  const waiting = unreadMessages({ isFromStaff: caller.role !== 'staff' });
  const rows = await db.many<Conversation>(sql`
    ${conversationsOf(caller)}
    ${andContains(searchedText, search)}
    ${unread ? sql`and exists (select from ${waiting})` : empty}
    ${before ? sql`and (active_at, conversations.id) < (${before[0]}, ${before[1]})` : empty}
    order by active_at desc, conversations.id desc
    limit ${limit + 1}`);
  return toPage(rows, limit, row => [row.activeAt, row.id]);
}

export function selectConversation(
  db: Db,
  caller: Caller,
  conversationId: string,
) {
  return db.maybeOne<Conversation>(sql`
    ${conversationsOf(caller)} and conversations.id = ${conversationId}`);
}

/** A title that the worker already has gives that conversation. */
export function upsertConversation(
  db: Db,
  agencyId: string,
  { userId, title }: NewConversation,
) {
  return db.maybeOne<{ id: string }>(sql`
    insert into conversations (agency_id, user_id, title)
    select agency_id, id, ${title} from users
    where id = ${userId} and agency_id = ${agencyId} and role = 'staff'
    on conflict (user_id, title) do update set title = excluded.title
    returning id`);
}
