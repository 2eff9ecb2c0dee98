import type { StaticScreenProps } from '@react-navigation/native';
import type { NewsItem } from '@rotalight/core/news/schemas';
import { useEffect, useEffectEvent } from 'react';
import { NewsBody } from '../../components/news/NewsBody';
import { Screen } from '../../components/shell/Screen';
import { Column } from '../../components/ui/layout';
import { Loaded } from '../../components/ui/Loaded';
import { Scroll } from '../../components/ui/Scroll';
import { Text } from '../../components/ui/Text';
import { useFormat } from '../../hooks/useAgency';
import { useMarkRead } from '../../hooks/useInbox';
import { useLabels } from '../../hooks/useLabels';
import { useNewsItem } from '../../hooks/useNews';
import { colors } from '../../styles/tokens';

function Article({ item }: { item: NewsItem }) {
  const format = useFormat();
  const markRead = useEffectEvent(useMarkRead('news'));
  const { id, title, body, publishedAt, readAt } = item;

  useEffect(() => {
    if (!readAt) markRead(id);
  }, [id, readAt]);

  return (
    <Scroll>
      <Column gap="xs">
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text variant="small" color={colors.muted}>
          {format.day(publishedAt, 'withYear')}
        </Text>
      </Column>
      <NewsBody markdown={body} />
    </Scroll>
  );
}

export function NewsItemScreen({
  route,
}: StaticScreenProps<{ newsId: string }>) {
  const t = useLabels();
  const newsItem = useNewsItem(route.params.newsId);
  return (
    <Screen title={t('news')}>
      <Loaded query={newsItem}>{item => <Article item={item} />}</Loaded>
    </Screen>
  );
}
