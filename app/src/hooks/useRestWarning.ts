import { shortRestMinutes } from '@rotalight/core/shifts/rest';
import type { Shift } from '@rotalight/core/shifts/schemas';
import { wordDuration } from '../utils/wording';
import { useAgency } from './useAgency';
import { useLabels } from './useLabels';
import { useMyShifts } from './useShifts';

/** What to say when taking an open shift would leave too little rest. */
export function useRestWarning(shift: Shift) {
  const t = useLabels();
  const { minRestHours } = useAgency().config;
  const { data: myShifts = [] } = useMyShifts();

  const held = myShifts.filter(({ status }) => status !== 'cancelled');
  const minutes = shortRestMinutes(shift, held, minRestHours);
  if (minutes === null) return null;
  return {
    title:
      minutes === 0
        ? t('shift.noRest')
        : t('shift.shortRest', { rest: wordDuration(t, minutes) }),
    message: t('shift.restHint', {
      advised: wordDuration(t, minRestHours * 60),
    }),
  };
}
