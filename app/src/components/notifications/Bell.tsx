import BellIcon from 'react-native-feather/icons/Bell';
import { useUnreadCount } from '../../hooks/useInbox';
import { useLabels } from '../../hooks/useLabels';
import { navigationRef } from '../../navigation/navigationRef';
import { CountBadge } from '../ui/CountBadge';
import { IconButton } from '../ui/IconButton';

export function Bell() {
  const t = useLabels();
  const count = useUnreadCount('notifications');
  const name = t('notifications');
  return (
    <IconButton
      icon={BellIcon}
      label={count ? t('unread.named', { name, n: count }) : name}
      onPress={() => navigationRef.navigate('Notifications')}
    >
      <CountBadge count={count} />
    </IconButton>
  );
}
