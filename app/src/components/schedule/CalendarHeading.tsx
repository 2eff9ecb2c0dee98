import { weekOf } from '@rotalight/core/time/week';
import { StyleSheet } from 'react-native';
import ChevronLeft from 'react-native-feather/icons/ChevronLeft';
import ChevronRight from 'react-native-feather/icons/ChevronRight';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useToday } from '../../hooks/useToday';
import {
  monthOf,
  turnPage,
  type CalendarView,
} from '../../services/schedule/calendar';
import { wordDates } from '../../utils/scheduleWording';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

type Props = {
  view: CalendarView;
  chosen: string;
  /** Null goes back to today. */
  onChoose: (date: string | null) => void;
};

export function CalendarHeading({ view, chosen, onChoose }: Props) {
  const t = useLabels();
  const format = useFormat();
  const today = useToday();
  const week = weekOf(chosen);
  const showsToday =
    view === 'week'
      ? week.dates.includes(today)
      : monthOf(chosen) === monthOf(today);

  return (
    <Row gap="xs">
      <IconButton
        icon={ChevronLeft}
        label={t(`schedule.previous.${view}`)}
        onPress={() => onChoose(turnPage(view, chosen, -1))}
      />
      <Row fills gap="xs" style={styles.title}>
        <Text variant="bodyStrong" role="heading" aria-live="polite" isCentred>
          {view === 'week'
            ? wordDates(format, week)
            : format.date(chosen, 'month')}
        </Text>
        {!showsToday && (
          <Button
            look="plain"
            isSmall
            label={t('schedule.today')}
            onPress={() => onChoose(null)}
          />
        )}
      </Row>
      <IconButton
        icon={ChevronRight}
        label={t(`schedule.next.${view}`)}
        onPress={() => onChoose(turnPage(view, chosen, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { justifyContent: 'center' },
});
