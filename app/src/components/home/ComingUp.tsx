import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import { useIsModuleOn } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { openTab } from '../../navigation/openTab';
import { ShiftCard } from '../shifts/ShiftCard';
import { Button } from '../ui/Button';
import { SectionTitle } from '../ui/SectionTitle';

const MOST_SHOWN = 3;

export function ComingUp({ shifts }: { shifts: ShiftDetail[] }) {
  const t = useLabels();
  const hasSchedule = useIsModuleOn('schedule');
  if (shifts.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('home.comingUp')}>
        {hasSchedule && (
          <Button
            look="plain"
            isSmall
            label={t('action.seeAll')}
            onPress={() => openTab('schedule')}
          />
        )}
      </SectionTitle>
      {shifts.slice(0, MOST_SHOWN).map(shift => (
        <ShiftCard key={shift.id} shift={shift} />
      ))}
    </>
  );
}
