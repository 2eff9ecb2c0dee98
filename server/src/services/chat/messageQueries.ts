import type { Message, PostedMessage } from '@rotalight/core/chat/schemas';
import type { MessagesRead } from '@rotalight/core/live/events';
import sql, { empty } from 'sql-template-tag';
import type { Caller } from '../../context';
import type { Db } from '../../database/database';
import { includes, messageColumns } from './columns';

type NewMessage = Omit<PostedMessage, 'at'> & {
  conversationId: string;
  at: Date;
  deviceAt: string | Date;
  isClockWrong: boolean;
};

/** Null when the sender isn't in the conversation. */
export function insertMessage(
  db: Db,
  sender: Caller,
  message: NewMessage,
  now: Date,
) {
  const sharePhoto = sql`, shared as (
    insert into file_recipients (file_id, user_id)
    select ${message.attachmentFileId}, user_id from conversation
    on conflict do nothing)`;
  return db.maybeOne<Message & { workerId: string }>(sql`
    with conversation as (
      update conversations set last_position = last_position + 1, active_at = ${now}
      where id = ${message.conversationId} and ${includes(sender)}
      returning id, user_id, last_position
    ) ${message.attachmentFileId ? sharePhoto : empty}
    insert into messages (id, conversation_id, position, sender_id, is_from_staff,
      body, attachment_file_id, sent_at, device_at, is_clock_wrong)
    select ${message.id}, id, last_position, ${sender.userId},
      ${sender.role === 'staff'}, ${message.body}, ${message.attachmentFileId},
      ${message.at}, ${message.deviceAt}, ${message.isClockWrong}
    from conversation
    returning ${messageColumns}, (select user_id from conversation) as "workerId"`);
}

export function selectOwnMessage(db: Db, senderId: string, messageId: string) {
  return db.maybeOne<Message>(sql`
    select ${messageColumns} from messages
    where id = ${messageId} and sender_id = ${senderId}`);
}

/** Oldest first. */
export function selectMessagesAfter(
  db: Db,
  conversationId: string,
  cursor: string,
  count: number,
) {
  return db.many<Message>(sql`
    select ${messageColumns} from messages
    where conversation_id = ${conversationId} and position > ${cursor}
    order by position limit ${count}`);
}

/** Newest first. */
export function selectMessagesBefore(
  db: Db,
  conversationId: string,
  cursor: string | undefined,
  count: number,
) {
  return db.many<Message>(sql`
    select ${messageColumns} from messages
    where conversation_id = ${conversationId}
      ${cursor ? sql`and position < ${cursor}` : empty}
    order by position desc limit ${count}`);
}

export function updateMessagesRead(db: Db, read: MessagesRead) {
  return db.run(sql`
    update messages set read_at = ${read.readAt}
    where conversation_id = ${read.conversationId} and position <= ${read.cursor}
      and is_from_staff = ${read.isFromStaff} and read_at is null`);
}
