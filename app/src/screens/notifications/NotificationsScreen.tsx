import Bell from 'react-native-feather/icons/Bell';
import { MarkAllRead } from '../../components/notifications/MarkAllRead';
import { NotificationCard } from '../../components/notifications/NotificationCard';
import { Screen } from '../../components/shell/Screen';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { useLabels } from '../../hooks/useLabels';
import { useNotifications } from '../../hooks/useNotifications';

export function NotificationsScreen() {
  const t = useLabels();
  const notifications = useNotifications();
  return (
    <Screen title={t('notifications')}>
      <List
        query={notifications}
        header={
          <MarkAllRead inbox="notifications" newest={notifications.data?.[0]} />
        }
        renderItem={notification => (
          <NotificationCard notification={notification} />
        )}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.empty')}
            hint={t('notifications.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
