import { RRule } from 'rrule';
import { z } from 'zod';
import { date } from '../api/fields';

export const weekdayCodes = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

const UNTIL = /^(\d{4})(\d\d)(\d\d)(T([01]\d|2[0-3])[0-5]\d[0-5]\dZ?)?$/;

function isWholeUpTo(most: number) {
  return (value: string) => /^[1-9]\d*$/.test(value) && Number(value) <= most;
}

function isWeekday(value: string) {
  return weekdayCodes.includes(value);
}

function isUntil(value: string) {
  const isoDate = UNTIL.exec(value)?.slice(1, 4).join('-');
  return date.safeParse(isoDate).success;
}

// With other parts, a rule can send rrule searching for thousands of years.
const allowedParts = [
  {
    name: 'FREQ',
    takes: 'DAILY, WEEKLY or MONTHLY',
    accepts: (value: string) => /^(DAILY|WEEKLY|MONTHLY)$/.test(value),
  },
  { name: 'INTERVAL', takes: '1 to 52', accepts: isWholeUpTo(52) },
  { name: 'COUNT', takes: '1 to 400', accepts: isWholeUpTo(400) },
  { name: 'UNTIL', takes: 'a date, like 20270131', accepts: isUntil },
  {
    name: 'BYDAY',
    takes: 'weekdays, like MO,WE',
    accepts: (value: string) => value.split(',').every(isWeekday),
  },
  { name: 'WKST', takes: 'a weekday, like MO', accepts: isWeekday },
];

function ruleProblem(rule: string): string | null {
  const parts = new Map<string, string>();
  for (const part of rule.split(';')) {
    const [, name, value = ''] = /^([A-Z]+)=(.*)$/.exec(part) ?? [];
    if (!name) return 'A repeat rule reads like FREQ=WEEKLY.';

    const allowed = allowedParts.find(each => each.name === name);
    if (!allowed) return `A repeat rule can’t use ${name}.`;
    if (!allowed.accepts(value)) return `${name} takes ${allowed.takes}.`;
    if (parts.has(name)) return `Give ${name} once.`;
    parts.set(name, value);
  }

  if (!parts.has('FREQ')) return 'A repeat rule needs FREQ.';
  if (parts.has('COUNT') && parts.has('UNTIL')) {
    return 'Give COUNT or UNTIL, not both.';
  }
  if (parts.has('BYDAY') && parts.get('FREQ') !== 'WEEKLY') {
    return 'BYDAY needs FREQ=WEEKLY.';
  }
  return null;
}

export const repeatRule = z
  .string()
  .trim()
  .max(200, { error: 'A repeat rule has 200 characters at most.', abort: true })
  .toUpperCase()
  .overwrite(rule => rule.replace(/^RRULE:/, ''))
  .superRefine((rule, context) => {
    const message = ruleProblem(rule);
    if (message) context.addIssue({ code: 'custom', message });
  });

/** A rule's weekdays, and its rhythm: the rule without those or its end. */
export function splitRule(rule: string) {
  const parts = rule.split(';');
  return {
    rhythm: parts.filter(part => !/^(BYDAY|UNTIL|COUNT)=/.test(part)).join(';'),
    weekdays: /BYDAY=([A-Z,]+)/.exec(rule)?.[1]?.split(',') ?? [],
  };
}

export function joinRule(
  rhythm: string,
  weekdays: string[],
  until: string | null,
): string {
  const byDay = weekdayCodes.filter(code => weekdays.includes(code)).join();
  return [
    rhythm,
    byDay && `BYDAY=${byDay}`,
    until && `UNTIL=${until.replaceAll('-', '')}`,
  ]
    .filter(Boolean)
    .join(';');
}

/** Every `n` days, weeks or months. */
export function periodOf(rule: string) {
  const { freq, interval: n = 1 } = RRule.parseString(rule);
  if (freq === RRule.DAILY) return { n, unit: 'day' } as const;
  return { n, unit: freq === RRule.WEEKLY ? 'week' : 'month' } as const;
}
