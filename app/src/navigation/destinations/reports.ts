import Clipboard from 'react-native-feather/icons/Clipboard';
import { useLabels } from '../../hooks/useLabels';
import { useReportForms } from '../../hooks/useReports';
import { navigationRef } from '../navigationRef';
import type { Destination } from './Destination';

export function useReportsDestination(): Destination {
  const t = useLabels();
  // Fetched with the menu, so that a first report can be made with no signal.
  useReportForms();
  return {
    icon: Clipboard,
    label: t('reports'),
    open: () => navigationRef.navigate('Reports'),
  };
}
