import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLabels } from '../../hooks/useLabels';
import { DateField } from '../ui/DateField';
import { Row } from '../ui/layout';
import type { BlockForm } from './BlockForm';

const NARROWEST_FIELD = 156;

/** A single day stays single as it moves, and a range never runs backwards. */
function keepLastDayInStep(form: BlockForm) {
  let previous = form.getValues('fromDate');
  return form.subscribe({
    name: 'fromDate',
    formState: { values: true },
    callback({ values: { fromDate, toDate } }) {
      if (fromDate === previous) return;
      const follows = toDate === previous || toDate < fromDate;
      previous = fromDate;
      if (follows) form.setValue('toDate', fromDate, { shouldValidate: true });
    },
  });
}

export function DatesFields({ form }: { form: BlockForm }) {
  const t = useLabels();
  const { control } = form;
  const fromDate = useWatch({ control, name: 'fromDate' });
  useEffect(() => keepLastDayInStep(form), [form]);
  const flexBasis = NARROWEST_FIELD * useWindowDimensions().fontScale;

  return (
    <Row wraps style={styles.pair}>
      <View style={[styles.field, { flexBasis }]}>
        <DateField
          control={control}
          name="fromDate"
          label={t('availability.fromDate')}
        />
      </View>
      <View style={[styles.field, { flexBasis }]}>
        <DateField
          control={control}
          name="toDate"
          label={t('availability.toDate')}
          earliest={fromDate}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1 },
});
