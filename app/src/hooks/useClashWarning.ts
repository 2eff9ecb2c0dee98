import { stillSkipped } from '@rotalight/core/availability/days';
import { overlapFinder } from '@rotalight/core/availability/overlap';
import { repeatOf } from '@rotalight/core/availability/repeat';
import type { Block, BlockTerms } from '@rotalight/core/availability/schemas';
import { isRunning, isUpcoming } from '../services/shifts/shiftState';
import { useFormat } from './useAgency';
import { useDialogs } from './useDialogs';
import { useLabels } from './useLabels';
import { useNow } from './useNow';
import { useMyShifts } from './useShifts';

/** Warns of shifts that a block would be saved over. False if the worker backs out. */
export function useClashWarning(edited: Block | undefined) {
  const t = useLabels();
  const format = useFormat();
  const dialogs = useDialogs();
  const now = useNow();
  const { data: shifts = [] } = useMyShifts();

  return async (terms: BlockTerms) => {
    if (terms.kind === 'available') return true;

    const skippedDates = edited ? stillSkipped(edited, terms) : [];
    const blocksOver = overlapFinder([
      { ...terms, repeat: repeatOf(terms), skippedDates },
    ]);
    const clashes = shifts
      .filter(shift => isUpcoming(shift, now) || isRunning(shift))
      .filter(shift => blocksOver(shift).length > 0)
      .map(shift => {
        const { timeZone } = shift.site;
        const day = format.day(shift.startAt, 'short', timeZone);
        return `${shift.role}, ${day} ${format.times(shift, timeZone)}`;
      });
    if (clashes.length === 0) return true;

    return dialogs.confirm({
      title: t('availability.clashTitle'),
      message: [...clashes, '', t('availability.clashMessage')].join('\n'),
      confirmLabel: t('availability.clashConfirm'),
    });
  };
}
