import { hasCode } from '@rotalight/core/api/ApiError';
import type { Message, PostedMessage } from '@rotalight/core/chat/schemas';
import { correctDeviceTime } from '@rotalight/core/time/deviceTime';
import type { CallerContext } from '../../context';
import { explainConstraints } from '../../database/database';
import { requireOwnFiles } from '../files/requireOwnFiles';
import { idTaken, invalidFields, notFound } from '../refusals';
import { insertMessage, selectOwnMessage } from './messageQueries';

type Sent = PostedMessage & { conversationId: string };

const explain = explainConstraints({ messages_pkey: idTaken });

async function requireOwnPhoto({ db, caller }: CallerContext, fileId: string) {
  const [file] = await requireOwnFiles(db, caller.userId, [fileId]);
  if (file?.mime === 'application/pdf')
    throw invalidFields({ attachmentFileId: 'A message takes a photo only.' });
}

async function storeAndAnnounce(context: CallerContext, sent: Sent) {
  const { db, clock, live, caller, clockAheadMs } = context;
  const now = clock.now();
  const deviceAt = sent.at ?? now;
  const stored = await insertMessage(
    db,
    caller,
    { ...sent, ...correctDeviceTime(deviceAt, clockAheadMs, now), deviceAt },
    now,
  ).catch(explain);
  if (!stored) throw notFound('conversation');

  const { workerId, ...message } = stored;
  live
    .userAndCoordinators(workerId, caller.agencyId)
    .emit('message.new', message);
  return message;
}

/** A repeated id gets the stored message, and nobody is told again. */
export async function sendMessage(
  context: CallerContext,
  sent: Sent,
): Promise<Message> {
  const { db, caller } = context;
  if (sent.attachmentFileId)
    await requireOwnPhoto(context, sent.attachmentFileId);
  try {
    return await storeAndAnnounce(context, sent);
  } catch (error) {
    if (!hasCode(error, 'id_taken')) throw error;
    const first = await selectOwnMessage(db, caller.userId, sent.id);
    if (first?.conversationId !== sent.conversationId) throw error;
    return first;
  }
}
