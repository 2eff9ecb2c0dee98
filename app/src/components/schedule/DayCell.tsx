import { StyleSheet } from 'react-native';
import Check from 'react-native-feather/icons/Check';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import {
  availabilityOf,
  isConfirmed,
  isRequested,
  type DayPlan,
} from '../../services/schedule/dayPlan';
import { colors, radius, size, space, tones } from '../../styles/tokens';
import { Glyph } from '../ui/Glyph';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ShiftDot } from './ShiftDot';

const looks = {
  plain: { ink: colors.text, ground: colors.white },
  chosen: { ink: colors.white, ground: colors.primary },
  available: tones.green,
  unavailable: tones.grey,
  partlyUnavailable: tones.grey,
};

type Props = {
  plan: DayPlan;
  isToday: boolean;
  isChosen: boolean;
  onPress: () => void;
};

export function DayCell({ plan, isToday, isChosen, onPress }: Props) {
  const t = useLabels();
  const format = useFormat();
  const availability = availabilityOf(plan);
  const hasShift = plan.shifts.some(isConfirmed);
  const hasRequest = plan.shifts.some(isRequested);
  const { ink, ground } =
    looks[isChosen ? 'chosen' : (availability ?? 'plain')];
  const dotColor = isChosen ? ink : colors.primary;

  const spoken = [
    format.date(plan.date, 'long'),
    isToday && t('schedule.today'),
    hasShift && t('shift'),
    hasRequest && t('shift.status.requested'),
    availability && t(`availability.${availability}`),
  ];

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      accessibilityState={{ selected: isChosen }}
      onPress={onPress}
      style={[
        styles.cell,
        { backgroundColor: ground },
        isToday && styles.today,
      ]}
    >
      <Text
        variant={isToday || isChosen ? 'smallStrong' : 'small'}
        color={ink}
        style={availability === 'unavailable' && styles.struck}
      >
        {format.date(plan.date, 'day')}
      </Text>
      <Row gap="xs" style={styles.marks}>
        {hasShift && <ShiftDot color={dotColor} />}
        {hasRequest && <ShiftDot color={dotColor} isRequest />}
        {availability === 'available' && (
          <Glyph icon={Check} color={ink} size={space.md} />
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.inner,
    borderWidth: size.line,
    borderColor: colors.white,
  },
  today: { borderColor: colors.primary },
  struck: { textDecorationLine: 'line-through' },
  marks: { height: space.md },
});
