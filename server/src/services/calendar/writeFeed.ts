import { resolveLabels } from '@rotalight/core/labels/resolve';
import { DAY_MS } from '@rotalight/core/time/dates';
import ical, { ICalEventStatus } from 'ical-generator';
import type { Context } from '../../context';
import { selectAgency } from '../agency/queries';
import { orNotFound } from '../refusals';
import { selectFeedOwner, selectFeedShifts } from './queries';

const PAST_DAYS = 90;
const REFRESH_SECONDS = 3600;

/** Leaves out pay and notes: calendars are shared, and notes hold door codes. */
export async function writeFeed({ db, clock }: Context, token: string) {
  const owner = await orNotFound('calendar', selectFeedOwner(db, token));

  const now = clock.now();
  const since = new Date(now.getTime() - PAST_DAYS * DAY_MS);
  const shifts = await selectFeedShifts(db, owner.userId, since);
  const agency = await selectAgency(db, owner.agencyId);
  const requested = resolveLabels(agency.config.labels)[
    'shift.status.requested'
  ];

  return ical({
    // The library escapes an entry's text, but not this.
    name: agency.name.replace(/\s+/g, ' '),
    prodId: { company: 'Rotalight', product: 'Schedule' },
    ttl: REFRESH_SECONDS,
    events: shifts.map(shift => {
      const title = `${shift.role}, ${shift.siteName}`;
      return {
        id: shift.id,
        sequence: shift.timesMoved,
        stamp: now,
        start: shift.startAt,
        end: shift.endAt,
        // Some calendars draw a tentative entry like any other.
        summary: shift.isRequested ? `${requested}: ${title}` : title,
        status: shift.isRequested
          ? ICalEventStatus.TENTATIVE
          : ICalEventStatus.CONFIRMED,
        location: `${shift.siteName}, ${shift.address}`,
      };
    }),
  }).toString();
}
