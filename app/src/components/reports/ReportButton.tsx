import { useNavigation } from '@react-navigation/native';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import Clipboard from 'react-native-feather/icons/Clipboard';
import { useIsModuleOn } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { Button } from '../ui/Button';

export function ReportButton({ shift }: { shift: ShiftDetail }) {
  const t = useLabels();
  const navigation = useNavigation();
  const isOn = useIsModuleOn('reports');
  if (!isOn || shift.status === 'open' || shift.status === 'requested')
    return null;

  return (
    <Button
      look="soft"
      icon={Clipboard}
      label={t('report')}
      onPress={() => navigation.navigate('Reports', { shiftId: shift.id })}
    />
  );
}
