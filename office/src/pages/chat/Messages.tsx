import { Divider, Flex, Stack, Text } from '@mantine/core';
import { useDocumentVisibility } from '@mantine/hooks';
import type { Conversation, Message } from '@rotalight/core/chat/schemas';
import {
  dividerDate,
  isReadIn,
  mergeMessages,
} from '@rotalight/core/chat/thread';
import { colors } from '@rotalight/core/look/colors';
import { Fragment, useEffect } from 'react';
import { Loaded } from '../../components/Loaded';
import { ShowMore } from '../../components/ShowMore';
import { useAgency, useFormat } from '../../hooks/useAgency';
import { useLiveEvent } from '../../hooks/useLive';
import { useList } from '../../hooks/useQueries';
import { api } from '../../services/api';
import { showError } from '../../services/messages';
import { refresh } from '../../services/queryClient';
import { Bubble } from './Bubble';

type Props = { path: string; conversation: Conversation };

/** A thread left open in a hidden tab must not tell the worker that it was read. */
function useMarkRead({ path, conversation }: Props, cursor?: string) {
  const isVisible = useDocumentVisibility() === 'visible';
  const hasUnread = conversation.unreadCount > 0;
  useEffect(() => {
    if (isVisible && hasUnread && cursor)
      api.post(`${path}/read`, { cursor }).catch(showError);
  }, [path, cursor, isVisible, hasUnread]);
}

export function Messages({ path, conversation }: Props) {
  const { timeZone } = useAgency();
  const format = useFormat();
  const list = useList<Message>(`${path}/messages`);
  const messages = mergeMessages([], list.data ?? []);
  useLiveEvent('message.new', () => refresh(`${path}/messages`));
  useMarkRead({ path, conversation }, messages.at(-1)?.cursor);

  function renderMessage(message: Message, index: number) {
    const date = dividerDate(
      message.sentAt,
      messages[index - 1]?.sentAt,
      timeZone,
    );
    return (
      <Fragment key={message.id}>
        {date && <Divider label={format.date(date, 'withYear')} />}
        <Bubble message={message} isRead={isReadIn(conversation, message)} />
      </Fragment>
    );
  }

  // A reversed column starts at its end, and stays there as messages arrive.
  return (
    <Flex
      role="log"
      aria-label="Messages"
      tabIndex={0}
      direction="column-reverse"
      flex={1}
      bg={colors.surface}
      style={{ overflowY: 'auto' }}
    >
      <Stack gap="xs" p="md">
        <ShowMore list={list} label="Show earlier messages" />
        <Loaded query={list}>{() => messages.map(renderMessage)}</Loaded>
        {list.data?.length === 0 && (
          <Text c="dimmed" ta="center">
            No messages yet. Write the first one below.
          </Text>
        )}
      </Stack>
    </Flex>
  );
}
