import type { Period } from '@rotalight/core/time/dates';
import {
  typedHoursSchema,
  type TimesheetInput,
} from '@rotalight/core/timesheets/form';
import type {
  SignedWork,
  WorkedShift,
} from '@rotalight/core/timesheets/schemas';
import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Totals } from './Totals';

const HOURS_FIELDS = ['startAt', 'endAt', 'breakMin'] as const;

type Props = {
  form: UseFormReturn<TimesheetInput, unknown, SignedWork>;
  draft: Period;
  shift: WorkedShift;
};

/** The hours and pay of the form as it stands. */
export function TypedTotals({
  form: { control, trigger },
  draft,
  shift,
}: Props) {
  const [startAt, endAt, breakMin] = useWatch({ control, name: HOURS_FIELDS });
  // A change to any of the three can mend or break the other two.
  useEffect(
    () => void trigger(HOURS_FIELDS),
    [trigger, startAt, endAt, breakMin],
  );

  const { timeZone } = shift.site;
  const typed = { startAt, endAt, breakMin };
  const work = typedHoursSchema(draft, timeZone).safeParse(typed).data;
  return work && <Totals work={{ ...shift, ...work }} timeZone={timeZone} />;
}
