import type { Fence } from '@rotalight/core/attendance/fence';
import type { Attendance } from '@rotalight/core/attendance/schemas';
import { nextCheckAt } from '@rotalight/core/safety/checks';
import sql from 'sql-template-tag';
import type { Db } from '../../database/database';
import { attendanceColumns } from './columns';

export type Assignment = Fence & {
  siteId: string;
  startAt: string;
  endAt: string;
  welfareIntervalMin: number | null;
  isCurrent: boolean;
};

/** Each way in which the worker has held the shift, newest first. */
export function selectAssignments(db: Db, userId: string, shiftId: string) {
  return db.many<Assignment>(sql`
    select held.start_at as "startAt", held.end_at as "endAt", sites.id as "siteId",
      coalesce(held.lat, sites.lat) as lat, coalesce(held.lng, sites.lng) as lng,
      coalesce(held.geofence_radius_m, sites.geofence_radius_m) as "geofenceRadiusM",
      held.former_id is null as "isCurrent",
      case when held.lone_worker then (
        select (config ->> 'welfareIntervalMin')::int
        from agencies where id = sites.agency_id
      ) end as "welfareIntervalMin"
    from (
      select null as former_id, site_id, start_at, end_at, lone_worker,
        null as lat, null as lng, null as geofence_radius_m
      from shifts
      where id = ${shiftId} and assignee_id = ${userId} and status = 'assigned'
      union all
      select id, site_id, start_at, end_at, lone_worker, lat, lng, geofence_radius_m
      from former_assignments
      where shift_id = ${shiftId} and user_id = ${userId}
    ) held
    join sites on sites.id = held.site_id
    order by held.former_id desc nulls first`);
}

export function selectAttendance(db: Db, userId: string, shiftId: string) {
  return db.maybeOne<Attendance>(sql`
    select ${attendanceColumns} from attendance
    where shift_id = ${shiftId} and user_id = ${userId}`);
}

export function selectAttendanceById(db: Db, agencyId: string, id: string) {
  return db.maybeOne<Attendance>(sql`
    select ${attendanceColumns} from attendance
    where id = ${id} and agency_id = ${agencyId}`);
}

type Arrival = Omit<
  Attendance,
  'checkOutAt' | 'checkedOutBy' | 'checkpointScans'
> & { agencyId: string; siteId: string };

/**
 * Starts the shift too. If it was taken away a moment ago, the record is
 * flagged. Returns nothing when the worker has already checked in.
 */
export function insertAttendance(db: Db, record: Arrival, now: Date) {
  const firstCheckAt = nextCheckAt(record, new Date(record.checkInAt));
  return db.maybeOne<Attendance>(sql`
    with held as (
      select id from shifts
      where id = ${record.shiftId} and assignee_id = ${record.userId}
        and status = 'assigned'
      for no key update
    ), added as (
      insert into attendance (id, shift_id, user_id, check_in_at,
        check_in_device_at, received_at, check_in_lat, check_in_lng, accuracy_m,
        inside_fence, outside_reason, welfare_interval_min, next_check_at,
        agency_id, site_id, expected_end_at, flags)
      values (${record.id}, ${record.shiftId}, ${record.userId},
        ${record.checkInAt}, ${record.checkInDeviceAt}, ${now},
        ${record.checkInLat}, ${record.checkInLng}, ${record.accuracyM},
        ${record.insideFence}, ${record.outsideReason},
        ${record.welfareIntervalMin}, ${firstCheckAt}, ${record.agencyId},
        ${record.siteId}, ${record.expectedEndAt},
        case when exists (select from held) then ${record.flags}::text[]
          else array_append(array_remove(${record.flags}::text[], 'shift_changed'), 'shift_changed')
        end)
      on conflict do nothing
      returning *
    ), started as (
      update shifts set status = 'inProgress'
      from held, added where shifts.id = held.id
    )
    select ${attendanceColumns} from added attendance`);
}

export type Departure = {
  userId: string;
  shiftId: string;
  at: Date;
  deviceAt?: string;
  isClockWrong?: boolean;
  coordinator?: { id: string; note: string };
};

/**
 * Completes the shift too, unless it was moved and has yet to start. Returns
 * nothing unless the worker is checked in.
 */
export function closeAttendance(
  db: Db,
  {
    userId,
    shiftId,
    at,
    deviceAt,
    isClockWrong = false,
    coordinator,
  }: Departure,
) {
  return db.maybeOne<Attendance>(sql`
    with closed as (
      update attendance
      set check_out_at = greatest(check_in_at, ${at}),
        check_out_device_at = ${deviceAt}, next_check_at = null,
        checked_out_by = ${coordinator?.id}, check_out_note = ${coordinator?.note},
        flags = case when ${isClockWrong} and not 'clock' = any (flags)
          then array_append(flags, 'clock') else flags end
      where shift_id = ${shiftId} and user_id = ${userId} and check_out_at is null
      returning *
    ), completed as (
      update shifts set status = case
        when 'shift_changed' = any (flags) and check_out_at <= start_at then 'assigned'
        else 'completed' end
      from closed
      where shifts.id = closed.shift_id and shifts.assignee_id = closed.user_id
        and shifts.status = 'inProgress'
    )
    select ${attendanceColumns} from closed attendance`);
}
