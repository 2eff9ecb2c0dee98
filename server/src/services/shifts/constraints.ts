import { explainConstraints } from '../../database/database';
import { brokenRule, notFound } from '../refusals';

export const explainShiftConstraints = explainConstraints({
  site_is_the_agencys: () => notFound('site'),
  one_shift_at_a_time: () =>
    brokenRule(
      'overlaps_shift',
      'This overlaps another of the worker’s shifts.',
    ),
});
