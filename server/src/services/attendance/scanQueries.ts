import sql from 'sql-template-tag';
import type { Db } from '../../database/database';

/**
 * A checkpoint that was removed, or whose site the shift has left, still counts:
 * the phone may not have heard.
 */
export function selectCheckpointByCode(
  db: Db,
  attendanceId: string,
  code: string,
) {
  return db.maybeOne<{ id: string }>(sql`
    select checkpoints.id
    from attendance
    join shifts on shifts.id = attendance.shift_id
    join checkpoints on checkpoints.site_id in (attendance.site_id, shifts.site_id)
    where attendance.id = ${attendanceId} and checkpoints.code = ${code}`);
}

type NewScan = {
  id: string;
  attendanceId: string;
  checkpointId: string;
  at: Date;
  deviceAt: string;
  isClockWrong: boolean;
};

/** Changes no row when the id is another attendance's. A repeat alters nothing. */
export function insertScan(db: Db, scan: NewScan) {
  return db.run(sql`
    insert into checkpoint_scans
      (id, attendance_id, checkpoint_id, scanned_at, device_at, is_clock_wrong)
    values (${scan.id}, ${scan.attendanceId}, ${scan.checkpointId}, ${scan.at},
      ${scan.deviceAt}, ${scan.isClockWrong})
    on conflict (id) do update set id = excluded.id
      where checkpoint_scans.attendance_id = excluded.attendance_id`);
}
