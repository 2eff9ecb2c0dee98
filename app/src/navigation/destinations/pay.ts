import CreditCard from 'react-native-feather/icons/CreditCard';
import { useLabels } from '../../hooks/useLabels';
import { useIsSubcontractor, usePayRecords } from '../../hooks/usePay';
import { navigationRef } from '../navigationRef';
import type { Destination } from './Destination';

export function usePayDestination(): Destination {
  const t = useLabels();
  const isSubcontractor = useIsSubcontractor();
  // Fetched from here, so that the list reads offline before it was ever opened.
  usePayRecords();
  return {
    icon: CreditCard,
    label: t(isSubcontractor ? 'invoices' : 'pay'),
    open: () => navigationRef.navigate('Pay'),
  };
}
