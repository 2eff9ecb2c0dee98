import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { weekdaysAround } from '../../services/schedule/blockForm';
import { colors, radius, size } from '../../styles/tokens';
import { FieldFrame } from '../ui/FieldFrame';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { BlockForm } from './BlockForm';

type Props = Pick<BlockForm, 'control'> & { fromDate: string };

/** The six weekdays besides the block's own. */
export function WeekdaysField({ control, fromDate }: Props) {
  const t = useLabels();
  const format = useFormat();
  const { field } = useController({ control, name: 'otherWeekdays' });
  const weekdays = weekdaysAround(fromDate).filter(({ isOwn }) => !isOwn);

  return (
    <FieldFrame
      label={t('availability.alsoOn', {
        weekday: format.date(fromDate, 'weekday'),
      })}
    >
      <Row wraps gap="xs">
        {weekdays.map(({ code, date }) => {
          const isOn = field.value.includes(code);
          const others = field.value.filter(each => each !== code);
          return (
            <Touchable
              key={code}
              role="checkbox"
              aria-checked={isOn}
              onPress={() => field.onChange(isOn ? others : [...others, code])}
              style={[styles.weekday, isOn && styles.on]}
            >
              <Text
                variant="smallStrong"
                color={isOn ? colors.white : colors.primaryDark}
                isCentred
              >
                {format.date(date, 'weekday')}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  weekday: {
    flexGrow: 1,
    minWidth: size.target,
    minHeight: size.target,
    justifyContent: 'center',
    borderRadius: radius.inner,
    backgroundColor: colors.tint,
  },
  on: { backgroundColor: colors.primary },
});
