import { useNavigation } from '@react-navigation/native';
import { hasCode } from '@rotalight/core/api/ApiError';
import type { Shift } from '@rotalight/core/shifts/schemas';
import Check from 'react-native-feather/icons/Check';
import { useLabels } from '../../hooks/useLabels';
import { useAcceptShift } from '../../hooks/useShifts';
import { showToast } from '../../utils/showToast';
import { Button } from '../ui/Button';

export function AcceptButton({ shift }: { shift: Shift }) {
  const t = useLabels();
  const navigation = useNavigation();
  const acceptShift = useAcceptShift();

  async function accept() {
    try {
      const { status } = await acceptShift(shift.id);
      showToast(
        'success',
        t(status === 'requested' ? 'shift.requested' : 'shift.accepted'),
      );
    } catch (error) {
      if (hasCode(error, 'shift_taken') && navigation.isFocused())
        navigation.goBack();
      throw error;
    }
  }

  return (
    <Button
      icon={Check}
      label={t(shift.needsApproval ? 'shift.request' : 'shift.accept')}
      disabledBecause={shift.blockedReason && t(`error.${shift.blockedReason}`)}
      onPress={accept}
    />
  );
}
