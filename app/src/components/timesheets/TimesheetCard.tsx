import { useNavigation } from '@react-navigation/native';
import { estimatePay, paidMinutes } from '@rotalight/core/shifts/pay';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { signedWorkOf } from '../../services/timesheets/contents';
import type { Entry } from '../../services/timesheets/entries';
import { wordDuration } from '../../utils/wording';
import { ShiftSummary } from '../shifts/ShiftSummary';
import { Card } from '../ui/Card';
import { DetailRow } from '../ui/DetailRow';
import { SentBackNotice } from './SentBackNotice';
import { TimesheetPill } from './TimesheetPill';

export function TimesheetCard({ entry }: { entry: Entry }) {
  const t = useLabels();
  const format = useFormat();
  const navigation = useNavigation();
  const signed = signedWorkOf(entry);

  return (
    <Card
      onPress={() => navigation.navigate('Timesheet', { shiftId: entry.id })}
    >
      <ShiftSummary
        shift={entry.shift}
        aside={<TimesheetPill entry={entry} />}
      />
      {signed ? (
        <DetailRow
          label={wordDuration(t, paidMinutes(signed))}
          value={t('shift.about', {
            amount: format.money(estimatePay(signed)),
          })}
        />
      ) : (
        <SentBackNotice entry={entry} />
      )}
    </Card>
  );
}
