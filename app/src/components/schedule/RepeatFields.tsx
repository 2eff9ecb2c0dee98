import { useWatch } from 'react-hook-form';
import Repeat from 'react-native-feather/icons/Repeat';
import { useLabels } from '../../hooks/useLabels';
import { offersWeekdays } from '../../services/schedule/blockForm';
import { wordRhythm } from '../../utils/scheduleWording';
import { ChoiceField } from '../ui/ChoiceField';
import { DateField } from '../ui/DateField';
import type { BlockForm } from './BlockForm';
import { WeekdaysField } from './WeekdaysField';

const usualRhythms = [
  '',
  'FREQ=DAILY',
  'FREQ=WEEKLY',
  'FREQ=WEEKLY;INTERVAL=2',
  'FREQ=WEEKLY;INTERVAL=4',
  'FREQ=MONTHLY',
];

export function RepeatFields({ control }: Pick<BlockForm, 'control'>) {
  const t = useLabels();
  const [rhythm, fromDate, toDate] = useWatch({
    control,
    name: ['rhythm', 'fromDate', 'toDate'],
  });
  // A block made through the API may have a rhythm of its own.
  const rhythms = [...new Set([...usualRhythms, rhythm])];

  return (
    <>
      <ChoiceField
        control={control}
        name="rhythm"
        label={t('availability.repeat')}
        icon={Repeat}
        options={rhythms.map(value => ({ value, label: wordRhythm(t, value) }))}
      />
      {offersWeekdays({ rhythm, fromDate, toDate }) && (
        <WeekdaysField control={control} fromDate={fromDate} />
      )}
      {rhythm !== '' && (
        <DateField
          control={control}
          name="until"
          label={t('availability.until')}
          earliest={fromDate}
          isOptional
        />
      )}
    </>
  );
}
