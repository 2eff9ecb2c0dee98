import { totalOf } from '@rotalight/core/schedule/totals';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import type { Week } from '../../services/schedule/calendar';
import {
  isConfirmed,
  isRequested,
  type Planner,
} from '../../services/schedule/dayPlan';
import { colors, radius, space } from '../../styles/tokens';
import { wordDates } from '../../utils/scheduleWording';
import { wordDuration } from '../../utils/wording';
import { Column, Spread } from '../ui/layout';
import { Text } from '../ui/Text';

/** The week's paid hours and estimated pay. Draws nothing for a week off. */
export function WeekTotal({ week, planOn }: { week: Week; planOn: Planner }) {
  const t = useLabels();
  const format = useFormat();
  const shifts = week.dates.flatMap(date => planOn(date).shifts);
  const confirmed = totalOf(shifts.filter(isConfirmed));
  const requested = totalOf(shifts.filter(isRequested));
  if (confirmed.minutes + requested.minutes === 0) return null;

  return (
    <Column accessible style={styles.total}>
      <Text variant="caption" color={colors.primaryDark}>
        {t('schedule.weekTotal', { dates: wordDates(format, week) })}
      </Text>
      <Spread>
        <Text variant="heading" color={colors.primaryDark}>
          {wordDuration(t, confirmed.minutes)}
        </Text>
        <Text variant="bodyStrong" color={colors.primaryDark}>
          {t('shift.about', { amount: format.money(confirmed.pay) })}
        </Text>
      </Spread>
      {requested.minutes > 0 && (
        <Text variant="caption" color={colors.muted}>
          {t('schedule.plusRequested', {
            duration: wordDuration(t, requested.minutes),
            amount: format.money(requested.pay),
          })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  total: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
});
