import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import AlertCircle from 'react-native-feather/icons/AlertCircle';
import UploadCloud from 'react-native-feather/icons/UploadCloud';
import { useAttendance } from '../../hooks/useAttendance';
import { useLabels } from '../../hooks/useLabels';
import { labelOfCode } from '../../services/problem';
import { Notice } from '../ui/Notice';

/** Says so whenever the agency doesn't have what the phone shows. */
export function AttendanceNotice({ shift }: { shift: ShiftDetail }) {
  const t = useLabels();
  const { isQueued, checkInRefusal } = useAttendance(shift);

  if (checkInRefusal) {
    const why = t(labelOfCode(checkInRefusal.code));
    return (
      <Notice
        tone="red"
        icon={AlertCircle}
        message={t('checkIn.refused', { why })}
      />
    );
  }
  return (
    isQueued && (
      <Notice tone="amber" icon={UploadCloud} message={t('checkIn.queued')} />
    )
  );
}
