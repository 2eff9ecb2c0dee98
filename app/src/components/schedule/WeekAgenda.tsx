import Calendar from 'react-native-feather/icons/Calendar';
import { useIsModuleOn } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { openTab } from '../../navigation/openTab';
import { weekOf } from '../../services/schedule/calendar';
import { hasPlans, type Planner } from '../../services/schedule/dayPlan';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { DayAgenda } from './DayAgenda';
import { WeekTotal } from './WeekTotal';

type Props = { chosen: string; planOn: Planner };

export function WeekAgenda({ chosen, planOn }: Props) {
  const t = useLabels();
  const canFindShifts = useIsModuleOn('findShifts');
  const week = weekOf(chosen);
  const plans = week.dates.map(planOn).filter(hasPlans);

  if (plans.length === 0) {
    return (
      <EmptyState icon={Calendar} title={t('schedule.emptyWeek')} hint={t('home.noShiftsHint')}>
        {canFindShifts && (
          <Button look="soft" label={t('findShifts')} onPress={() => openTab('findShifts')} />
        )}
      </EmptyState>
    );
  }
  return (
    <>
      <WeekTotal week={week} planOn={planOn} />
      {plans.map(plan => (
        <DayAgenda key={plan.date} plan={plan} />
      ))}
    </>
  );
}
