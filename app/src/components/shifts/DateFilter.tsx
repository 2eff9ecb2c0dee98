import { useState } from 'react';
import { useFormat } from '../../hooks/useAgency';
import { useDialogs } from '../../hooks/useDialogs';
import { useLabels } from '../../hooks/useLabels';
import { useDevice } from '../../hooks/useServices';
import { useShiftFilters } from '../../hooks/useShiftFilters';
import { useToday } from '../../hooks/useToday';
import { periods } from '../../services/shifts/filters';
import { FilterChip } from './FilterChip';

const answers = ['any', ...periods, 'pick'] as const;

export function DateFilter() {
  const t = useLabels();
  const format = useFormat();
  const dialogs = useDialogs();
  const today = useToday();
  const { DatePicker } = useDevice();
  const { filters, change } = useShiftFilters();
  const { period, date } = filters;
  const [isPicking, setIsPicking] = useState(false);

  async function choose() {
    const answer = await dialogs.choose<(typeof answers)[number]>({
      title: t('filter.date'),
      options: answers.map(value => ({
        value,
        label: t(`filter.date.${value}`),
      })),
      chosen: date ? 'pick' : (period ?? 'any'),
    });
    if (answer === 'pick') setIsPicking(true);
    else if (answer) {
      change({
        period: answer === 'any' ? undefined : answer,
        date: undefined,
      });
    }
  }

  return (
    <>
      <FilterChip
        filter={t('filter.date')}
        choice={
          date
            ? format.date(date, 'short')
            : period && t(`filter.date.${period}`)
        }
        onPress={choose}
      />
      {isPicking && (
        <DatePicker
          mode="date"
          value={date ?? today}
          earliest={today}
          title={t('filter.date')}
          doneLabel={t('action.done')}
          cancelLabel={t('action.cancel')}
          onPick={picked => {
            setIsPicking(false);
            change({ period: undefined, date: picked });
          }}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
