import type { Checkpoint } from '@rotalight/core/sites/schemas';
import sql from 'sql-template-tag';
import type { Backstage } from './backstage';

export type CheckpointCode = Pick<Checkpoint, 'label' | 'code'>;

/**
 * Moves each lone worker's check-in back until their next check is due. The real
 * sweep does the rest.
 */
export function bringChecksForward({ db, clock }: Backstage) {
  const now = clock.now();
  return db.run(sql`
    update attendance
    set check_in_at = check_in_at - (next_check_at - ${now}),
      check_in_device_at = check_in_device_at - (next_check_at - ${now}),
      next_check_at = ${now}
    where next_check_at > ${now}`);
}

/** The codes on the walls of the sites where somebody is checked in. */
export function selectCodesInReach({ db }: Backstage) {
  return db.many<CheckpointCode>(sql`
    select label, code from checkpoints
    where not is_removed
      and site_id in (select site_id from attendance where check_out_at is null)
    order by position`);
}
