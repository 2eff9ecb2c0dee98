import { useNavigation } from '@react-navigation/native';
import {
  checkInOpensAt,
  isInCheckInWindow,
} from '@rotalight/core/attendance/checkIn';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { toMs } from '@rotalight/core/time/dates';
import { StyleSheet } from 'react-native';
import LogIn from 'react-native-feather/icons/LogIn';
import LogOut from 'react-native-feather/icons/LogOut';
import Maximize from 'react-native-feather/icons/Maximize';
import { useFormat, useIsModuleOn } from '../../hooks/useAgency';
import { useAttendance } from '../../hooks/useAttendance';
import { useDialogs } from '../../hooks/useDialogs';
import { useLabels } from '../../hooks/useLabels';
import { useNow } from '../../hooks/useNow';
import { showToast } from '../../utils/showToast';
import { HelpButton } from '../safety/HelpButton';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/layout';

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

function ScanButton({ shift }: Props) {
  const t = useLabels();
  const navigation = useNavigation();
  const isOn = useIsModuleOn('checkpoints');
  if (!isOn || shift.checkpoints.length === 0) return null;
  return (
    <Button
      isSmall
      look="soft"
      icon={Maximize}
      label={t('scan.action')}
      style={styles.half}
      onPress={() => navigation.navigate('Scan', { shiftId: shift.id })}
    />
  );
}

/** For a shift that is running or still to be worked. */
export function AttendanceButton({ shift }: Props) {
  const now = useNow();
  if (!shift.attendance) {
    return (
      <Column gap="sm">
        <CheckInButton shift={shift} />
        {isInCheckInWindow(shift, now) && <HelpButton shift={shift} />}
      </Column>
    );
  }
  return (
    <Column gap="sm">
      <CheckOutButton shift={shift} />
      <Row gap="sm" wraps>
        <ScanButton shift={shift} />
        <HelpButton shift={shift} style={styles.half} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
});
