import type { Format } from '../format/createFormat';
import { fullName } from '../staff/user';
import type { Alert } from './alerts';

const troubles: Record<Alert['kind'], string> = {
  help: 'needs help',
  no_response: 'has not answered a welfare check',
  no_check_in: 'has not checked in',
  no_check_out: 'has not checked out',
};

/** An alert in words, for both the office and the e-mail. */
export function describeAlert(alert: Alert, format: Format) {
  const { worker, site, lastPosition } = alert;
  const when = (at: string | null) =>
    at &&
    `${format.day(at, 'short', site?.timeZone)} ${format.time(at, site?.timeZone)}`;

  const facts = {
    Phone: worker.phone ?? 'None on record',
    Site: site ? `${site.name}, ${site.address}` : 'Not on a shift',
    'Last position': lastPosition
      ? `${lastPosition.lat.toFixed(5)}, ${lastPosition.lng.toFixed(5)} on ${when(lastPosition.at)}`
      : 'Unknown',
    Raised: when(alert.raisedAt),
    'Asked for help': when(alert.calledAt),
    'Checked in': when(alert.checkInAt),
    'Said “I’m OK”': when(alert.okAt),
    'Checked out': when(alert.checkOutAt),
  };
  return {
    headline: `${fullName(worker)} ${troubles[alert.kind]}`,
    facts: Object.entries(facts).flatMap(([name, value]) =>
      value ? [{ name, value }] : [],
    ),
  };
}
