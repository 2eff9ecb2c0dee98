import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { WelfareNotice } from '../safety/WelfareNotice';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Row } from '../ui/layout';
import { Pill } from '../ui/Pill';
import { AttendanceNotice } from './AttendanceNotice';
import { Checkpoints } from './Checkpoints';

function AttendanceCard({ shift }: { shift: ShiftDetail }) {
  const t = useLabels();
  const format = useFormat();
  const { attendance, site } = shift;
  if (!attendance) return <AttendanceNotice shift={shift} />;

  const { checkInAt, checkOutAt, outsideReason, flags } = attendance;
  return (
    <Card title={t('attendance.title')}>
      <DetailRow
        label={t('attendance.in')}
        value={format.time(checkInAt, site.timeZone)}
      />
      {checkOutAt ? (
        <DetailRow
          label={t(
            attendance.checkedOutBy
              ? 'attendance.outByAgency'
              : 'attendance.out',
          )}
          value={format.time(checkOutAt, site.timeZone)}
        />
      ) : null}
      {outsideReason ? (
        <DetailRow label={t('checkIn.reason')} value={outsideReason} />
      ) : null}
      {flags.length > 0 && (
        <Row gap="sm" wraps>
          {flags.map(flag => (
            <Pill
              key={flag}
              tone="amber"
              label={t(`attendance.flag.${flag}`)}
            />
          ))}
        </Row>
      )}
      <AttendanceNotice shift={shift} />
    </Card>
  );
}

/** What the worker has done on a shift, for its screen. */
export function ShiftAttendance({ shift }: { shift: ShiftDetail }) {
  return (
    <>
      <AttendanceCard shift={shift} />
      <WelfareNotice shift={shift} />
      <Checkpoints shift={shift} />
    </>
  );
}
