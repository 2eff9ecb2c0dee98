import Calendar from 'react-native-feather/icons/Calendar';
import { FeedLink } from '../../components/schedule/FeedLink';
import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Loaded } from '../../components/ui/Loaded';
import { Scroll } from '../../components/ui/Scroll';
import { useCalendarFeed, useFeedChanges } from '../../hooks/useCalendarFeed';
import { useLabels } from '../../hooks/useLabels';

export function CalendarFeedScreen() {
  const t = useLabels();
  const feed = useCalendarFeed();
  const changes = useFeedChanges();

  return (
    <Screen title={t('feed.title')}>
      <Loaded query={feed}>
        {({ url }) =>
          url ? (
            <FeedLink url={url} />
          ) : (
            <Scroll>
              <EmptyState
                icon={Calendar}
                title={t('feed.invitation')}
                hint={t('feed.explanation')}
              >
                <Button
                  label={t('feed.create')}
                  onPress={() => changes.create()}
                />
              </EmptyState>
            </Scroll>
          )
        }
      </Loaded>
    </Screen>
  );
}
