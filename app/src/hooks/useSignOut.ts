import { isRunning } from '../services/shifts/shiftState';
import { useDialogs } from './useDialogs';
import { useLabels } from './useLabels';
import { useOutbox } from './useOutbox';
import { useServices } from './useServices';
import { useMyShifts } from './useShifts';

/** Signs out, after a warning when that would leave something undone. */
export function useSignOut() {
  const t = useLabels();
  const { session } = useServices();
  const dialogs = useDialogs();
  const writes = useOutbox();
  const unsent = writes.length;
  const isHelpUnsent = writes.some(write => write.kind === 'help');
  const isAlone = useMyShifts().data?.some(
    shift => shift.attendance?.welfareIntervalMin && isRunning(shift),
  );

  return async () => {
    const warnings = [
      isHelpUnsent && t('help.unsentSignOut'),
      isAlone && t('signOut.loneShift'),
      unsent && t('signOut.unsent', { n: unsent }),
    ].filter(Boolean);
    const isSure =
      warnings.length === 0 ||
      (await dialogs.confirm({
        title: t('signOut.title'),
        message: warnings.join('\n\n'),
        confirmLabel: t('signOut.action'),
        isDestructive: true,
      }));
    if (isSure) await session.signOut();
  };
}
