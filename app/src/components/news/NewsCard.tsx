import { useNavigation } from '@react-navigation/native';
import { excerptOf } from '@rotalight/core/news/excerpt';
import type { NewsItem } from '@rotalight/core/news/schemas';
import Radio from 'react-native-feather/icons/Radio';
import { colors } from '../../styles/tokens';
import { InboxCard } from '../notifications/InboxCard';
import { Text } from '../ui/Text';

export function NewsCard({ item }: { item: NewsItem }) {
  const navigation = useNavigation();
  return (
    <InboxCard
      icon={Radio}
      tone="green"
      title={item.title}
      at={item.publishedAt}
      isUnread={!item.readAt}
      onPress={() => navigation.navigate('NewsItem', { newsId: item.id })}
    >
      <Text variant="small" color={colors.muted} numberOfLines={2}>
        {excerptOf(item.body)}
      </Text>
    </InboxCard>
  );
}
