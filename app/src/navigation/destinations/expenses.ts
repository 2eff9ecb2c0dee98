import ShoppingBag from 'react-native-feather/icons/ShoppingBag';
import { useExpenses } from '../../hooks/useExpenses';
import { useLabels } from '../../hooks/useLabels';
import { navigationRef } from '../navigationRef';
import type { Destination } from './Destination';

export function useExpensesDestination(): Destination {
  const t = useLabels();
  // Fetched with the menu, so that the list opens with no signal.
  useExpenses();
  return {
    icon: ShoppingBag,
    label: t('expenses'),
    open: () => navigationRef.navigate('Expenses'),
  };
}
