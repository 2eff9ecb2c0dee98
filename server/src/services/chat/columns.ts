import sql from 'sql-template-tag';
import type { Caller } from '../../context';

/** Instants are written out, as a conversation carries these inside its JSON. */
export const messageColumns = sql`
  messages.id, messages.conversation_id as "conversationId",
  messages.position::text as cursor, messages.sender_id as "senderId",
  messages.is_from_staff as "isFromStaff", messages.body,
  messages.attachment_file_id as "attachmentFileId",
  (select mime from files where id = messages.attachment_file_id) as "attachmentMime",
  iso(messages.sent_at) as "sentAt", iso(messages.device_at) as "deviceAt",
  messages.is_clock_wrong as "isClockWrong", iso(messages.read_at) as "readAt"`;

/** A conversation is between one worker and all of their agency's coordinators. */
export function includes(caller: Caller) {
  return caller.role === 'staff'
    ? sql`conversations.user_id = ${caller.userId}`
    : sql`conversations.agency_id = ${caller.agencyId}`;
}
