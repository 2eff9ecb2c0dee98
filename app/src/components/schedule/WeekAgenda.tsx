import { weekOf } from '@rotalight/core/time/week';
import Calendar from 'react-native-feather/icons/Calendar';
import { useIsModuleOn } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { openTab } from '../../navigation/openTab';
import { hasPlans, type Planner } from '../../services/schedule/dayPlan';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { DayAgenda } from './DayAgenda';
import { WeekTotal } from './WeekTotal';

type Props = {
  chosen: string;
  planOn: Planner;
  onChoose: (date: string) => void;
};

/** The week's total, and its days from the chosen one on. */
export function WeekAgenda({ chosen, planOn, onChoose }: Props) {
  const t = useLabels();
  const canFindShifts = useIsModuleOn('findShifts');
  const week = weekOf(chosen);
  const plans = week.dates.map(planOn).filter(hasPlans);

  if (plans.length === 0) {
    return (
      <EmptyState
        icon={Calendar}
        title={t('schedule.emptyWeek')}
        hint={t('home.noShiftsHint')}
      >
        {canFindShifts && (
          <Button
            look="soft"
            label={t('findShifts')}
            onPress={() => openTab('findShifts')}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <>
      <WeekTotal week={week} planOn={planOn} />
      {plans.some(plan => plan.date < chosen) && (
        <Button
          look="plain"
          isSmall
          label={t('schedule.wholeWeek')}
          onPress={() => onChoose(week.from)}
        />
      )}
      <DayAgenda plan={planOn(chosen)} />
      {plans
        .filter(plan => plan.date > chosen)
        .map(plan => (
          <DayAgenda key={plan.date} plan={plan} />
        ))}
    </>
  );
}
