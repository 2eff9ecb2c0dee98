import type { StaticScreenProps } from '@react-navigation/native';
import type { Conversation } from '@rotalight/core/chat/schemas';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Composer } from '../../components/chat/Composer';
import {
  MessageList,
  type MessageListHandle,
} from '../../components/chat/MessageList';
import { Screen } from '../../components/shell/Screen';
import { Column } from '../../components/ui/layout';
import { Loaded } from '../../components/ui/Loaded';
import { useConversations } from '../../hooks/useChat';
import { useLabels } from '../../hooks/useLabels';
import { colors } from '../../styles/tokens';

function Thread({ conversation }: { conversation: Conversation }) {
  const list = useRef<MessageListHandle>(null);
  return (
    <Column fills style={styles.thread}>
      <MessageList ref={list} conversation={conversation} />
      <Composer
        conversationId={conversation.id}
        onSent={() => list.current?.scrollToOffset({ offset: 0 })}
      />
    </Column>
  );
}

export function ThreadScreen({
  route,
}: StaticScreenProps<{ conversationId: string }>) {
  const t = useLabels();
  const { data, error, refetch } = useConversations();
  const found = data?.find(({ id }) => id === route.params.conversationId);
  return (
    <Screen title={found?.title ?? t('chat')}>
      <Loaded query={{ data: found, error, refetch }}>
        {conversation => <Thread conversation={conversation} />}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  thread: { backgroundColor: colors.surface },
});
