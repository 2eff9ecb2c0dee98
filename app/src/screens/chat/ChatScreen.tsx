import MessageCircle from 'react-native-feather/icons/MessageCircle';
import { ConversationCard } from '../../components/chat/ConversationCard';
import { Screen } from '../../components/shell/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { useConversations } from '../../hooks/useChat';
import { useLabels } from '../../hooks/useLabels';

export function ChatScreen() {
  const t = useLabels();
  const conversations = useConversations();
  return (
    <Screen title={t('chat')}>
      <List
        query={conversations}
        renderItem={conversation => (
          <ConversationCard conversation={conversation} />
        )}
        empty={
          <EmptyState
            icon={MessageCircle}
            title={t('chat.empty')}
            hint={t('chat.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
