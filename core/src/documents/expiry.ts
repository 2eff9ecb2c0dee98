import { addDays } from '../time/dates';
import type { RightToWorkDoc } from './schemas';

// In each of these, `today` is the date in the agency's zone.

export const WARNING_DAYS = 30;

/** Whatever expires on or before this date is warned of. */
export function warningHorizon(today: string): string {
  return addDays(today, WARNING_DAYS);
}

/** A thing is good through the whole of its last day. */
export function isExpired(expiresOn: string | null | undefined, today: string) {
  return expiresOn ? expiresOn < today : false;
}

export function asOf<Document extends RightToWorkDoc>(
  document: Document,
  today: string,
): Document {
  return document.status !== 'rejected' && isExpired(document.expiresOn, today)
    ? { ...document, status: 'expired' }
    : document;
}

/** From 30 days before it expires, until a newer document is verified. */
export function needsRenewing(
  { isCurrent, expiresOn }: Pick<RightToWorkDoc, 'isCurrent' | 'expiresOn'>,
  today: string,
): boolean {
  return isCurrent && expiresOn !== null && expiresOn <= warningHorizon(today);
}
