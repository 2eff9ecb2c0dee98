import { useNavigation } from '@react-navigation/native';
import type { Shift, ShiftDetail } from '@rotalight/core/shifts/schemas';
import { Card } from '../ui/Card';
import { RequestNotice } from './RequestNotice';
import { ShiftStatusPill } from './ShiftStatusPill';
import { ShiftSummary } from './ShiftSummary';

/** One of the worker's own shifts. */
export function ShiftCard({ shift }: { shift: Shift & Partial<ShiftDetail> }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('Shift', { shiftId: shift.id })}>
      <ShiftSummary shift={shift} aside={<ShiftStatusPill shift={shift} />} />
      {shift.status !== 'requested' && <RequestNotice shift={shift} />}
    </Card>
  );
}
