import type { Conversation, Message } from '@rotalight/core/chat/schemas';
import { dividerDate, isReadIn } from '@rotalight/core/chat/thread';
import type { Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import MessageCircle from 'react-native-feather/icons/MessageCircle';
import {
  useEarlierMessages,
  useMarkThreadRead,
  useThread,
} from '../../hooks/useChat';
import { useLabels } from '../../hooks/useLabels';
import { useWrites } from '../../hooks/useOutbox';
import { useDevice } from '../../hooks/useServices';
import type { Write } from '../../services/outbox/writeKinds';
import { labelOfError } from '../../services/problem';
import { colors, size, space } from '../../styles/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Column } from '../ui/layout';
import { Scroll } from '../ui/Scroll';
import { Text } from '../ui/Text';
import { DayDivider } from './DayDivider';
import { SentBubble } from './SentBubble';
import { UnsentBubble } from './UnsentBubble';

type Line = { id: string; at: string } & (
  { message: Message } | { write: Write<'message'> }
);

export type MessageListHandle = FlatList<Line>;

/** A new message scrolls into view only for a reader who is already at the end. */
const HOLD_PLACE = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: size.field,
};

/** Newest first. A message can be both sent and, until it is acknowledged, queued. */
function toLines(messages: Message[], writes: Write<'message'>[]): Line[] {
  const unsent = writes.filter(
    ({ body }) => !messages.some(message => message.id === body.id),
  );
  return [
    ...messages.map(message => ({
      id: message.id,
      at: message.sentAt,
      message,
    })),
    ...unsent.map(write => ({ id: write.body.id, at: write.body.at, write })),
  ].reverse();
}

type Props = { conversation: Conversation; ref: Ref<MessageListHandle> };

export function MessageList({ conversation, ref }: Props) {
  const t = useLabels();
  const timeZone = useDevice().system.timeZone();
  const { id, lastMessage } = conversation;
  const thread = useThread(id);
  useMarkThreadRead(conversation, thread);

  const messages = thread ?? (lastMessage ? [lastMessage] : []);
  const writes = useWrites('message').filter(
    write => write.body.conversationId === id,
  );
  const lines = toLines(messages, writes);
  const earlier = useEarlierMessages(messages[0]);

  if (lines.length === 0) {
    return (
      <Scroll>
        <EmptyState
          icon={MessageCircle}
          title={t('chat.noMessages')}
          hint={t('chat.noMessagesHint')}
        />
      </Scroll>
    );
  }

  function renderLine({ item, index }: { item: Line; index: number }) {
    const date = dividerDate(item.at, lines[index + 1]?.at, timeZone);
    return (
      <Column gap="sm" style={styles.line}>
        {date ? <DayDivider date={date} /> : null}
        {'message' in item ? (
          <SentBubble
            message={item.message}
            isRead={isReadIn(conversation, item.message)}
          />
        ) : (
          <UnsentBubble write={item.write} />
        )}
      </Column>
    );
  }

  return (
    <FlatList
      ref={ref}
      inverted
      data={lines}
      renderItem={renderLine}
      onEndReached={earlier?.fetch}
      ListFooterComponent={
        earlier && (
          <>
            <Button
              isSmall
              look="plain"
              label={t('chat.showEarlier')}
              isBusy={earlier.isPending}
              onPress={earlier.fetch}
            />
            {earlier.error && (
              <Text variant="small" color={colors.muted} isCentred>
                {t(labelOfError(earlier.error))}
              </Text>
            )}
          </>
        )
      }
      maintainVisibleContentPosition={HOLD_PLACE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingVertical: space.md },
  line: { paddingVertical: space.xs },
});
