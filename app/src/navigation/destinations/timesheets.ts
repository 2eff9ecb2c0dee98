import Clock from 'react-native-feather/icons/Clock';
import { useLabels } from '../../hooks/useLabels';
import { useUnsignedCount } from '../../hooks/useTimesheets';
import { navigationRef } from '../navigationRef';
import type { Destination } from './Destination';

export function useTimesheetsDestination(): Required<Destination> {
  const t = useLabels();
  return {
    icon: Clock,
    label: t('timesheets'),
    count: useUnsignedCount(),
    open: () => navigationRef.navigate('Timesheets'),
  };
}
