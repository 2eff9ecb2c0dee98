import type { PlannedCheck } from '@rotalight/core/safety/checks';
import { safetyTimings } from '@rotalight/core/safety/timings';
import { addMinutes } from '@rotalight/core/time/dates';
import type { Device } from '../../device/types';
import type { Translate } from '../../hooks/useLabels';
import { oneAtATime } from '../../utils/oneAtATime';

const ID_PREFIX = 'welfare/';
/** Android holds about 50 in all. Each answer makes room for the next check. */
const MOST_SCHEDULED = 40;

/** A check rings when it falls due, and again when it is missed. */
const rings = [
  { afterMin: 0, label: 'welfare.ring' },
  { afterMin: safetyTimings.missedAfterMin, label: 'welfare.ringAgain' },
] as const;

function alarmsFor(check: PlannedCheck, t: Translate) {
  return rings.map(({ afterMin, label }) => ({
    at: addMinutes(check.dueAt, afterMin),
    id: `${ID_PREFIX}${check.id}/${afterMin}`,
    title: t('welfare.question'),
    body: t(label),
    channel: { id: 'welfare', name: t('welfareChecks'), isUrgent: true },
    data: { type: 'welfare' },
  }));
}

/** Gives a function that leaves the phone with alarms for just these checks. */
export function createAlarmSetter({ notifications, system }: Device) {
  const inTurn = oneAtATime();
  // The phone lists alarms that are waiting, but not those that are ringing.
  let mayBeRinging: string[] = [];

  return (unanswered: PlannedCheck[], t: Translate) =>
    inTurn(async () => {
      const now = system.now();
      const alarms = unanswered.flatMap(check => alarmsFor(check, t));
      const rung = alarms.filter(({ at }) => at <= now);
      const toCome = alarms
        .filter(({ at }) => at > now)
        .slice(0, MOST_SCHEDULED);
      const wanted = new Set([...rung, ...toCome].map(({ id }) => id));

      const present = new Set([
        ...mayBeRinging,
        ...(await notifications.getScheduledIds()),
      ]);
      await notifications.cancel(
        [...present].filter(id => id.startsWith(ID_PREFIX) && !wanted.has(id)),
      );
      mayBeRinging = [...wanted];
      await Promise.all(
        toCome.map(({ at, ...alarm }) => notifications.schedule(alarm, at)),
      );
    });
}
