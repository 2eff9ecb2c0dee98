import { useNavigation } from '@react-navigation/native';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { ShiftStatusPill } from '../shifts/ShiftStatusPill';
import { ShiftSummary } from '../shifts/ShiftSummary';
import { Card } from '../ui/Card';
import { Touchable } from '../ui/Touchable';
import { AttendanceButton } from './AttendanceButton';
import { AttendanceNotice } from './AttendanceNotice';
import { ShiftTimer } from './ShiftTimer';

/** Home's running shift or, with none, the next one. */
export function CurrentShiftCard({ shift }: { shift: ShiftDetail }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('Shift', { shiftId: shift.id })}
      >
        <ShiftSummary
          shift={shift}
          trailing={<ShiftStatusPill shift={shift} />}
        />
      </Touchable>
      {shift.attendance && (
        <ShiftTimer since={shift.attendance.checkInDeviceAt} />
      )}
      <AttendanceNotice shift={shift} />
      <AttendanceButton shift={shift} />
    </Card>
  );
}
