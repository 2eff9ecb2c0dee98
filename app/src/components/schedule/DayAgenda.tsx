import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { hasPlans, type DayPlan } from '../../services/schedule/dayPlan';
import { colors } from '../../styles/tokens';
import { ShiftCard } from '../shifts/ShiftCard';
import { Column } from '../ui/layout';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { BlockCard } from './BlockCard';

export function DayAgenda({ plan }: { plan: DayPlan }) {
  const t = useLabels();
  const format = useFormat();
  return (
    <Column gap="sm">
      <SectionTitle title={format.date(plan.date, 'long')} />
      {plan.shifts.map(shift => (
        <ShiftCard key={shift.id} shift={shift} />
      ))}
      {plan.blocks.map(block => (
        <BlockCard key={block.id} block={block} date={plan.date} />
      ))}
      {!hasPlans(plan) && (
        <Text variant="small" color={colors.muted}>
          {t('schedule.emptyDay')}
        </Text>
      )}
    </Column>
  );
}
