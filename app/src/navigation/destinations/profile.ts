import User from 'react-native-feather/icons/User';
import { useLabels } from '../../hooks/useLabels';
import { navigationRef } from '../navigationRef';
import type { Destination } from './Destination';

export function useProfileDestination(): Destination {
  const t = useLabels();
  return {
    icon: User,
    label: t('profile'),
    open: () => navigationRef.navigate('Profile'),
  };
}
