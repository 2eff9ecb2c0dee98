import { useNavigation } from '@react-navigation/native';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import Clock from 'react-native-feather/icons/Clock';
import { useIsModuleOn } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useNow } from '../../hooks/useNow';
import { hasBegun } from '../../services/timesheets/entries';
import { Button } from '../ui/Button';

export function TimesheetButton({ shift }: { shift: ShiftDetail }) {
  const t = useLabels();
  const navigation = useNavigation();
  const now = useNow();
  const isOn = useIsModuleOn('timesheets');
  if (!isOn || !hasBegun(shift, now)) return null;

  return (
    <Button
      look="soft"
      icon={Clock}
      label={t('timesheet')}
      onPress={() => navigation.navigate('Timesheet', { shiftId: shift.id })}
    />
  );
}
