import { useNavigation } from '@react-navigation/native';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import MapPin from 'react-native-feather/icons/MapPin';
import { useFormat } from '../../hooks/useAgency';
import { WelfareNotice } from '../safety/WelfareNotice';
import { ShiftStatusPill } from '../shifts/ShiftStatusPill';
import { ShiftSummary } from '../shifts/ShiftSummary';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Summary } from '../ui/Summary';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { AttendanceButton } from './AttendanceButton';
import { AttendanceNotice } from './AttendanceNotice';
import { ElapsedTime } from './ElapsedTime';

/** A running shift needs no date, so its site leads. */
function Heading({ shift }: { shift: ShiftDetail }) {
  const format = useFormat();
  const status = <ShiftStatusPill shift={shift} />;
  if (!shift.attendance) return <ShiftSummary shift={shift} aside={status} />;
  return (
    <Summary
      leading={<IconTile icon={MapPin} />}
      title={shift.site.name}
      detail={shift.role}
      aside={status}
    >
      <Text variant="small">{format.times(shift, shift.site.timeZone)}</Text>
    </Summary>
  );
}

/** Home's running shift or, with none, the next one. */
export function CurrentShiftCard({ shift }: { shift: ShiftDetail }) {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('Shift', { shiftId: shift.id })}
      >
        <Heading shift={shift} />
      </Touchable>
      {shift.attendance && (
        <ElapsedTime since={shift.attendance.checkInDeviceAt} />
      )}
      <AttendanceNotice shift={shift} />
      <WelfareNotice shift={shift} />
      <AttendanceButton shift={shift} />
    </Card>
  );
}
