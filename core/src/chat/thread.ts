import { wallClock } from '../time/zone';
import type { Conversation, Message } from './schemas';

type Placed = Pick<Message, 'cursor'>;

export function positionOf({ cursor }: Placed): number {
  return Number(cursor);
}

/** Each message once, oldest first, however and however often it arrived. */
export function mergeMessages<Item extends Placed>(
  known: Item[],
  arrived: Item[],
): Item[] {
  const byCursor = new Map(
    [...arrived, ...known].map(message => [message.cursor, message]),
  );
  return [...byCursor.values()].sort(
    (one, other) => positionOf(one) - positionOf(other),
  );
}

/** The message to catch up from: the last one before any gap. */
export function lastUnbroken<Item extends Placed>(messages: Item[]) {
  return messages.find((message, index) => {
    const next = messages[index + 1];
    return !next || positionOf(next) > positionOf(message) + 1;
  });
}

/** The date for a divider above a message, or null when the day goes on. */
export function dividerDate(
  sentAt: string,
  previousSentAt: string | undefined,
  timeZone: string,
): string | null {
  const { date } = wallClock(sentAt, timeZone);
  const isSameDay =
    previousSentAt && wallClock(previousSentAt, timeZone).date === date;
  return isSameDay ? null : date;
}

/** Whether the other side has read one of the caller's own messages. */
export function isReadIn(
  conversation: Pick<Conversation, 'readUpTo'>,
  message: Placed,
): boolean {
  return positionOf(message) <= Number(conversation.readUpTo);
}
