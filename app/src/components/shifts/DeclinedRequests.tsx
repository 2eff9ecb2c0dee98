import { useLabels } from '../../hooks/useLabels';
import { useDeclinedShifts } from '../../hooks/useShifts';
import { Column } from '../ui/layout';
import { SectionTitle } from '../ui/SectionTitle';
import { ShiftCard } from './ShiftCard';

/** Draws nothing unless a request was declined. */
export function DeclinedRequests() {
  const t = useLabels();
  const { data: shifts = [] } = useDeclinedShifts();
  if (shifts.length === 0) return null;

  return (
    <Column gap="md">
      <SectionTitle title={t('request.declined')} />
      {shifts.map(shift => (
        <ShiftCard key={shift.id} shift={shift} />
      ))}
    </Column>
  );
}
