import { useNavigation } from '@react-navigation/native';
import { hasCode } from '@rotalight/core/api/ApiError';
import type { Shift } from '@rotalight/core/shifts/schemas';
import Check from 'react-native-feather/icons/Check';
import { useDialogs } from '../../hooks/useDialogs';
import { useLabels } from '../../hooks/useLabels';
import { useRestWarning } from '../../hooks/useRestWarning';
import { useAcceptShift } from '../../hooks/useShifts';
import { showToast } from '../../utils/showToast';
import { Button } from '../ui/Button';

export function AcceptButton({ shift }: { shift: Shift }) {
  const t = useLabels();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const restWarning = useRestWarning(shift);
  const acceptShift = useAcceptShift();

  async function accept() {
    if (restWarning) {
      const question = { ...restWarning, confirmLabel: t('shift.takeAnyway') };
      if (!(await dialogs.confirm(question))) return;
    }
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
