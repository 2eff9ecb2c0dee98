import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import type { Signed } from '../../services/timesheets/contents';
import { wordDuration } from '../../utils/wording';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { Text } from '../ui/Text';
import { Totals } from './Totals';

type Props = { work: Signed; timeZone: string };

export function SignedTimesheet({ work, timeZone }: Props) {
  const t = useLabels();
  const format = useFormat();
  const amount = format.money(work.payRate);
  return (
    <>
      <Totals work={work} timeZone={timeZone} />
      <Card>
        <DetailRow
          label={t('shift.break')}
          value={wordDuration(t, work.breakMin)}
        />
        <DetailRow
          label={t('shift.rate')}
          value={t(`shift.rate.${work.rateUnit}`, { amount })}
        />
        <DetailRow label={t('timesheet.signedBy')} value={work.signedName} />
        <DetailRow
          label={t('timesheet.signedOn')}
          value={format.day(work.submittedAt, 'withYear')}
        />
      </Card>
      {work.notes ? (
        <Card title={t('timesheet.notes')}>
          <Text variant="small" selectable>
            {work.notes}
          </Text>
        </Card>
      ) : null}
    </>
  );
}
