import { weekOf } from '@rotalight/core/time/week';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useAgency';
import { useToday } from '../../hooks/useToday';
import {
  monthOf,
  weeksOfMonth,
  type CalendarView,
} from '../../services/schedule/calendar';
import type { Planner } from '../../services/schedule/dayPlan';
import { colors, size, space } from '../../styles/tokens';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';
import { DayCell } from './DayCell';

type Props = {
  view: CalendarView;
  chosen: string;
  planOn: Planner;
  onChoose: (date: string) => void;
};

export function CalendarGrid({ view, chosen, planOn, onChoose }: Props) {
  const format = useFormat();
  const today = useToday();
  const chosenWeek = weekOf(chosen);
  const weeks = view === 'week' ? [chosenWeek] : weeksOfMonth(chosen);
  const isShown = (date: string) =>
    view === 'week' || monthOf(date) === monthOf(chosen);

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.letters]}>
        {chosenWeek.dates.map(date => (
          <Column key={date} fills>
            <Text variant="caption" color={colors.muted} isCentred>
              {format.date(date, 'weekdayLetter')}
            </Text>
          </Column>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week.from} style={styles.week}>
          {week.dates.map(date => (
            <Column key={date} fills>
              {isShown(date) && (
                <DayCell
                  plan={planOn(date)}
                  isToday={date === today}
                  isChosen={date === chosen}
                  onPress={() => onChoose(date)}
                />
              )}
            </Column>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone it spreads into the margins, so each day fits a thumb.
  grid: { width: '100%', minWidth: 7 * size.target, alignSelf: 'center' },
  week: { flexDirection: 'row' },
  letters: { paddingBottom: space.xs },
});
