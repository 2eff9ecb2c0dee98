import { date, says, timeOfDay } from '@rotalight/core/api/fields';
import {
  joinRule,
  periodOf,
  splitRule,
  weekdayCodes,
} from '@rotalight/core/availability/repeatRule';
import {
  blockKind,
  blockTermsSchema,
  type Block,
} from '@rotalight/core/availability/schemas';
import { addDays } from '@rotalight/core/time/dates';
import { weekOf } from '@rotalight/core/time/week';
import { z } from 'zod';

/** A new block on a date, or a block to edit: whole, or on that date only. */
export type BlockTarget = { date: string; block?: Block; isOneDay?: boolean };

const choicesSchema = z.object({
  kind: blockKind,
  fromDate: date,
  toDate: date,
  isAllDay: z.boolean(),
  startTime: timeOfDay,
  endTime: timeOfDay,
  timeZone: z.string(),
  /** Empty for a block that doesn't repeat. */
  rhythm: z.string(),
  otherWeekdays: z.array(z.string()),
  until: date.nullable(),
});
export type BlockChoices = z.infer<typeof choicesSchema>;

/** The week around a date, by the codes that a rule uses. */
export function weekdaysAround(ownDate: string) {
  const { from } = weekOf(ownDate);
  return weekdayCodes.map((code, day) => {
    const date = addDays(from, day);
    return { code, date, isOwn: date === ownDate };
  });
}

/** Only a single day that repeats by the week can fall on other weekdays too. */
export function offersWeekdays({
  rhythm,
  fromDate,
  toDate,
}: Pick<BlockChoices, 'rhythm' | 'fromDate' | 'toDate'>) {
  return (
    rhythm !== '' && periodOf(rhythm).unit === 'week' && fromDate === toDate
  );
}

function weekdaysOf(choices: BlockChoices): string[] {
  const codes = weekdaysAround(choices.fromDate)
    .filter(({ code, isOwn }) => isOwn || choices.otherWeekdays.includes(code))
    .map(({ code }) => code);
  return offersWeekdays(choices) && codes.length > 1 ? codes : [];
}

function termsOf(choices: BlockChoices): z.input<typeof blockTermsSchema> {
  const { isAllDay, rhythm, until } = choices;
  return {
    ...choices,
    startTime: isAllDay ? null : choices.startTime,
    endTime: isAllDay ? null : choices.endTime,
    rrule: rhythm ? joinRule(rhythm, weekdaysOf(choices), until) : null,
  };
}

export const blockFormSchema = choicesSchema
  .refine(
    ({ rhythm, until, fromDate }) => !rhythm || !until || until >= fromDate,
    {
      path: ['until'],
      ...says('invalid.repeatEndsBefore'),
    },
  )
  .transform(termsOf)
  .pipe(blockTermsSchema);

export function firstChoices(
  target: BlockTarget,
  phoneZone: string,
): BlockChoices {
  const { block } = target;
  const whole = target.isOneDay ? undefined : block;
  const fromDate = whole?.fromDate ?? target.date;
  const { rhythm, weekdays } = splitRule(whole?.rrule ?? '');
  return {
    kind: block?.kind ?? 'unavailable',
    fromDate,
    toDate: whole?.toDate ?? fromDate,
    isAllDay: !block?.startTime,
    startTime: block?.startTime ?? '09:00',
    endTime: block?.endTime ?? '17:00',
    timeZone: block?.timeZone ?? phoneZone,
    rhythm,
    otherWeekdays: weekdays,
    until: whole?.repeat?.until ?? null,
  };
}
