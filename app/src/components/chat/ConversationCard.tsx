import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@rotalight/core/chat/schemas';
import { StyleSheet, View } from 'react-native';
import MessageCircle from 'react-native-feather/icons/MessageCircle';
import { useLabels, type Translate } from '../../hooks/useLabels';
import { useRecentDays } from '../../hooks/useRecentDays';
import { colors, size } from '../../styles/tokens';
import { Card } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import { IconTile } from '../ui/IconTile';
import { Column } from '../ui/layout';
import { Summary } from '../ui/Summary';
import { Text } from '../ui/Text';

function wordLastMessage(t: Translate, { lastMessage }: Conversation) {
  if (!lastMessage) return t('chat.noMessages');
  const text = lastMessage.body || t('file.photo');
  return lastMessage.isFromStaff ? t('chat.fromYou', { text }) : text;
}

export function ConversationCard({
  conversation,
}: {
  conversation: Conversation;
}) {
  const t = useLabels();
  const navigation = useNavigation();
  const { wordMoment } = useRecentDays();
  const { id, title, lastMessage, unreadCount } = conversation;

  return (
    <Card onPress={() => navigation.navigate('Thread', { conversationId: id })}>
      <Summary
        leading={<IconTile icon={MessageCircle} />}
        title={title}
        detail={wordLastMessage(t, conversation)}
        trailing={
          lastMessage && (
            <Column gap="xs">
              <Text variant="caption" color={colors.muted}>
                {wordMoment(lastMessage.sentAt)}
              </Text>
              <View
                aria-label={t('unread.count', { n: unreadCount })}
                style={styles.unread}
              >
                <CountBadge count={unreadCount} />
              </View>
            </Column>
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  unread: { height: size.badge },
});
