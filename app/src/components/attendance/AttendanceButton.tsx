import { useNavigation } from '@react-navigation/native';
import { checkInOpensAt } from '@rotalight/core/attendance/checkIn';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { toMs } from '@rotalight/core/time/dates';
import LogIn from 'react-native-feather/icons/LogIn';
import LogOut from 'react-native-feather/icons/LogOut';
import { useFormat } from '../../hooks/useAgency';
import { useAttendance } from '../../hooks/useAttendance';
import { useDialogs } from '../../hooks/useDialogs';
import { useLabels } from '../../hooks/useLabels';
import { useNow } from '../../hooks/useNow';
import { showToast } from '../../utils/showToast';
import { Button } from '../ui/Button';

type Props = { shift: ShiftDetail };

function CheckInButton({ shift }: Props) {
  const t = useLabels();
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const { timeZone } = shift.site;

  const opensAt = checkInOpensAt(shift);
  const day = format.day(opensAt, 'short', timeZone);
  const opensToday = day === format.day(now, 'short', timeZone);
  const tooEarly = t(opensToday ? 'checkIn.opensAt' : 'checkIn.opensOn', {
    day,
    time: format.time(opensAt, timeZone),
  });

  return (
    <Button
      icon={LogIn}
      label={t('checkIn')}
      disabledBecause={now < opensAt && tooEarly}
      onPress={() => navigation.navigate('CheckIn', { shiftId: shift.id })}
    />
  );
}

function CheckOutButton({ shift }: Props) {
  const t = useLabels();
  const format = useFormat();
  const dialogs = useDialogs();
  const { checkOut } = useAttendance(shift);
  const isEarly = useNow().getTime() < toMs(shift.endAt);

  async function confirmAndCheckOut() {
    const time = format.time(shift.endAt, shift.site.timeZone);
    const isSure = await dialogs.confirm({
      title: t('checkOut.title'),
      message: isEarly ? t('checkOut.early', { time }) : undefined,
      confirmLabel: t('checkOut'),
    });
    if (!isSure) return;
    await checkOut();
    showToast('success', t('checkOut.done'));
  }

  return (
    <Button icon={LogOut} label={t('checkOut')} onPress={confirmAndCheckOut} />
  );
}

/** For a shift that is running or still to be worked. */
export function AttendanceButton({ shift }: Props) {
  return shift.attendance ? (
    <CheckOutButton shift={shift} />
  ) : (
    <CheckInButton shift={shift} />
  );
}
