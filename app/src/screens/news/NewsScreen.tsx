import Radio from 'react-native-feather/icons/Radio';
import { NewsCard } from '../../components/news/NewsCard';
import { MarkAllRead } from '../../components/notifications/MarkAllRead';
import { Screen } from '../../components/shell/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { useLabels } from '../../hooks/useLabels';
import { useNews } from '../../hooks/useNews';

export function NewsScreen() {
  const t = useLabels();
  const news = useNews();
  return (
    <Screen title={t('news')}>
      <List
        query={news}
        header={<MarkAllRead inbox="news" newest={news.data?.[0]} />}
        renderItem={item => <NewsCard item={item} />}
        empty={
          <EmptyState
            icon={Radio}
            title={t('news.empty')}
            hint={t('news.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
