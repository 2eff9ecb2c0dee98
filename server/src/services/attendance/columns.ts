import sql from 'sql-template-tag';

/** Instants are written out, as a shift carries these inside its JSON. */
export const attendanceColumns = sql`
  attendance.id, attendance.shift_id as "shiftId", attendance.user_id as "userId",
  iso(attendance.check_in_at) as "checkInAt",
  iso(attendance.check_in_device_at) as "checkInDeviceAt",
  attendance.check_in_lat as "checkInLat", attendance.check_in_lng as "checkInLng",
  attendance.accuracy_m as "accuracyM", attendance.inside_fence as "insideFence",
  attendance.outside_reason as "outsideReason", attendance.flags,
  attendance.welfare_interval_min as "welfareIntervalMin",
  iso(attendance.expected_end_at) as "expectedEndAt",
  iso(attendance.check_out_at) as "checkOutAt",
  attendance.checked_out_by as "checkedOutBy",
  to_json(array(
    select json_build_object('checkpointId', checkpoint_id, 'at', iso(scanned_at))
    from checkpoint_scans where attendance_id = attendance.id order by scanned_at
  )) as "checkpointScans"`;
