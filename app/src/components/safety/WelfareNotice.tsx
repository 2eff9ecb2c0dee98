import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import Shield from 'react-native-feather/icons/Shield';
import ShieldOff from 'react-native-feather/icons/ShieldOff';
import UploadCloud from 'react-native-feather/icons/UploadCloud';
import { useFormat } from '../../hooks/useAgency';
import { useAttendance } from '../../hooks/useAttendance';
import { useLabels } from '../../hooks/useLabels';
import { useWrites } from '../../hooks/useOutbox';
import { useSafety } from '../../hooks/useSafety';
import { isRunning } from '../../services/shifts/shiftState';
import { Notice } from '../ui/Notice';

type Props = { shift: ShiftDetail };

/** What the agency has not heard, and what follows from that. */
function Unheard({ shift }: Props) {
  const t = useLabels();
  const { isCheckInUnsent } = useAttendance(shift);
  const isOkUnsent = useWrites('welfareOk').some(
    ({ body, refusal }) => body.shiftId === shift.id && !refusal,
  );
  if (isCheckInUnsent)
    return (
      <Notice tone="red" icon={ShieldOff} message={t('welfare.notWatched')} />
    );
  return (
    isOkUnsent && (
      <Notice tone="amber" icon={UploadCloud} message={t('welfare.okUnsent')} />
    )
  );
}

function NextCheck({ shift }: Props) {
  const t = useLabels();
  const format = useFormat();
  const next = useSafety().unanswered?.find(
    check => check.shiftId === shift.id,
  );
  if (!next)
    return (
      <Notice tone="amber" icon={ShieldOff} message={t('welfare.stopped')} />
    );

  const time = format.time(next.dueAt, shift.site.timeZone);
  return (
    <Notice tone="blue" icon={Shield} message={t('welfare.next', { time })} />
  );
}

/** Whether a lone worker is being watched over, and when they are next asked. */
export function WelfareNotice({ shift }: Props) {
  if (!shift.attendance) return shift.loneWorker && <Unheard shift={shift} />;
  if (!isRunning(shift) || !shift.attendance.welfareIntervalMin) return null;
  return (
    <>
      <Unheard shift={shift} />
      <NextCheck shift={shift} />
    </>
  );
}
