import type { LinkedShift } from '@rotalight/core/shifts/linkedShift';
import { useLabels } from '../../hooks/useLabels';
import { Card } from '../ui/Card';
import { ShiftSummary } from './ShiftSummary';

export function LinkedShiftCard({ shift }: { shift: LinkedShift }) {
  const t = useLabels();
  return (
    <Card title={t('shift')}>
      <ShiftSummary shift={shift} />
    </Card>
  );
}
