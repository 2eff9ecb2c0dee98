import ShoppingBag from 'react-native-feather/icons/ShoppingBag';
import { useLabels } from '../../hooks/useLabels';
import { navigationRef } from '../navigationRef';
import type { Destination } from './Destination';

export function useExpensesDestination(): Destination {
  const t = useLabels();
  return {
    icon: ShoppingBag,
    label: t('expenses'),
    open: () => navigationRef.navigate('Expenses'),
  };
}
