import { explainConstraints } from '../../database/database';
import { brokenRule, notFound } from '../refusals';

export function overlapsShift() {
  return brokenRule(
    'overlaps_shift',
    'This overlaps another of the worker’s shifts.',
  );
}

export const explainShiftConstraints = explainConstraints({
  site_is_the_agencys: () => notFound('site'),
  one_shift_at_a_time: overlapsShift,
});
