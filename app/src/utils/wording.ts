import type { Translate } from '../hooks/useLabels';

/** 7 h 30 min */
export function wordDuration(t: Translate, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('unit.minutes', { minutes });
  return t(minutes === 0 ? 'unit.hours' : 'unit.hoursAndMinutes', {
    hours,
    minutes,
  });
}

/** 40 m, or 3.2 km */
export function wordDistance(t: Translate, metres: number): string {
  return metres < 1000
    ? t('unit.metres', { n: Math.round(metres) })
    : t('unit.kilometres', { n: Math.round(metres / 100) / 10 });
}
