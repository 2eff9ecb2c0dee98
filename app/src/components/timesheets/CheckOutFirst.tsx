import LogOut from 'react-native-feather/icons/LogOut';
import { useLabels } from '../../hooks/useLabels';
import { useShift } from '../../hooks/useShifts';
import { AttendanceButton } from '../attendance/AttendanceButton';
import { EmptyState } from '../ui/EmptyState';
import { Loaded } from '../ui/Loaded';

export function CheckOutFirst({ shiftId }: { shiftId: string }) {
  const t = useLabels();
  const query = useShift(shiftId);
  return (
    <EmptyState
      icon={LogOut}
      title={t('timesheet.checkOutFirst')}
      hint={t('timesheet.checkOutFirstHint')}
    >
      <Loaded query={query}>
        {shift => <AttendanceButton shift={shift} />}
      </Loaded>
    </EmptyState>
  );
}
