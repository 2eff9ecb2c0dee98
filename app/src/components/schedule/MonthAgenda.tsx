import { weekOf } from '@rotalight/core/time/week';
import { useLabels } from '../../hooks/useLabels';
import type { Planner } from '../../services/schedule/dayPlan';
import { ShiftCard } from '../shifts/ShiftCard';
import { Column } from '../ui/layout';
import { SectionTitle } from '../ui/SectionTitle';
import { DayAgenda } from './DayAgenda';
import { WeekTotal } from './WeekTotal';

type Props = { chosen: string; planOn: Planner };

/** The chosen day, and then the rest of its week. */
export function MonthAgenda({ chosen, planOn }: Props) {
  const t = useLabels();
  const week = weekOf(chosen);
  const later = week.dates
    .filter(date => date > chosen)
    .flatMap(date => planOn(date).shifts);

  return (
    <>
      <DayAgenda plan={planOn(chosen)} />
      <WeekTotal week={week} planOn={planOn} />
      {later.length > 0 && (
        <Column gap="sm">
          <SectionTitle title={t('schedule.laterInWeek')} />
          {later.map(shift => (
            <ShiftCard key={shift.id} shift={shift} />
          ))}
        </Column>
      )}
    </>
  );
}
