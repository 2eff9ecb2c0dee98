import { addDays } from '@rotalight/core/time/dates';
import { wallClock } from '@rotalight/core/time/zone';
import { useFormat } from './useAgency';
import { useLabels } from './useLabels';
import { useDevice } from './useServices';
import { useToday } from './useToday';

/** Says when something happened, as briefly as its age allows. */
export function useRecentDays() {
  const t = useLabels();
  const format = useFormat();
  const { system } = useDevice();
  const today = useToday();

  function wordDay(date: string) {
    if (date === today) return t('chat.today');
    if (date === addDays(today, -1)) return t('chat.yesterday');
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return format.date(date, isThisYear ? 'short' : 'medium');
  }

  function wordMoment(instant: string) {
    const { date, time } = wallClock(instant, system.timeZone());
    return date === today ? time : wordDay(date);
  }

  return { wordDay, wordMoment };
}
