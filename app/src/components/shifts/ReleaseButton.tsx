import { useNavigation } from '@react-navigation/native';
import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import UserMinus from 'react-native-feather/icons/UserMinus';
import { useLabels } from '../../hooks/useLabels';
import { useNow } from '../../hooks/useNow';
import { isUpcoming } from '../../services/shifts/shiftState';
import { Button } from '../ui/Button';
import { CancelRequestButton } from './CancelRequestButton';

/** Asks to give up an assigned shift, or takes the asking back. */
export function ReleaseButton({ shift }: { shift: ShiftDetail }) {
  const t = useLabels();
  const now = useNow();
  const navigation = useNavigation();
  if (shift.status !== 'assigned' || !isUpcoming(shift, now)) return null;

  return shift.request?.status === 'pending' ? (
    <CancelRequestButton request={shift.request} />
  ) : (
    <Button
      look="plain"
      icon={UserMinus}
      label={t('release')}
      onPress={() => navigation.navigate('Release', { shiftId: shift.id })}
    />
  );
}
