import Radio from 'react-native-feather/icons/Radio';
import { useUnreadCount } from '../../hooks/useInbox';
import { useLabels } from '../../hooks/useLabels';
import { navigationRef } from '../navigationRef';
import type { Destination } from './Destination';

export function useNewsDestination(): Required<Destination> {
  const t = useLabels();
  return {
    icon: Radio,
    label: t('news'),
    count: useUnreadCount('news'),
    open: () => navigationRef.navigate('News'),
  };
}
