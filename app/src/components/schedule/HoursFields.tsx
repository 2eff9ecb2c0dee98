import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useLabels } from '../../hooks/useLabels';
import { DateField } from '../ui/DateField';
import { Column, Row } from '../ui/layout';
import { Segments } from '../ui/Segments';
import type { BlockForm } from './BlockForm';

export function HoursFields({ control }: Pick<BlockForm, 'control'>) {
  const t = useLabels();
  const { field: isAllDay } = useController({ control, name: 'isAllDay' });
  const [start, end] = useWatch({ control, name: ['startTime', 'endTime'] });

  return (
    <>
      <Segments
        options={[
          { value: true, label: t('availability.allDay') },
          { value: false, label: t('availability.someHours') },
        ]}
        chosen={isAllDay.value}
        onChoose={isAllDay.onChange}
      />
      {!isAllDay.value && (
        <Row style={styles.pair}>
          <Column fills>
            <DateField
              control={control}
              name="startTime"
              mode="time"
              label={t('availability.startTime')}
            />
          </Column>
          <Column fills>
            <DateField
              control={control}
              name="endTime"
              mode="time"
              label={t(
                end < start
                  ? 'availability.endTimeNextDay'
                  : 'availability.endTime',
              )}
            />
          </Column>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
});
