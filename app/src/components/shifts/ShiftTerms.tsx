import type { Shift } from '@rotalight/core/shifts/schemas';
import { minutesIn } from '@rotalight/core/time/dates';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { wordDuration } from '../../utils/wording';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';

export function ShiftTerms({ shift }: { shift: Shift }) {
  const t = useLabels();
  const format = useFormat();
  const { timeZone } = shift.site;
  return (
    <Card>
      <DetailRow
        label={t('shift.date')}
        value={format.day(shift.startAt, 'long', timeZone)}
      />
      <DetailRow
        label={t('shift.time')}
        value={`${format.times(shift, timeZone)} · ${wordDuration(t, minutesIn(shift))}`}
      />
      {shift.breakMin > 0 && (
        <DetailRow
          label={t('shift.break')}
          value={wordDuration(t, shift.breakMin)}
        />
      )}
      <DetailRow
        label={t('shift.rate')}
        value={t(`shift.rate.${shift.rateUnit}`, {
          amount: format.money(shift.payRate),
        })}
      />
      <DetailRow
        label={t('shift.estimatedPay')}
        value={format.money(shift.estimatedPay)}
      />
    </Card>
  );
}
