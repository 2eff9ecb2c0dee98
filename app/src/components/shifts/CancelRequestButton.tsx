import type { ShiftRequest } from '@rotalight/core/shifts/requests';
import X from 'react-native-feather/icons/X';
import { useDialogs } from '../../hooks/useDialogs';
import { useLabels } from '../../hooks/useLabels';
import { useCancelRequest } from '../../hooks/useRequests';
import { showToast } from '../../utils/showToast';
import { Button } from '../ui/Button';

export function CancelRequestButton({ request }: { request: ShiftRequest }) {
  const t = useLabels();
  const dialogs = useDialogs();
  const cancelRequest = useCancelRequest();
  const losesShift = request.kind === 'take';

  async function cancel() {
    const isSure = await dialogs.confirm({
      title: t(`request.cancel.${request.kind}`),
      message: t(`request.cancel.${request.kind}Hint`),
      confirmLabel: t(`request.cancel.${request.kind}Confirm`),
      isDestructive: losesShift,
    });
    if (!isSure) return;
    await cancelRequest(request.id);
    showToast('success', t('request.cancelled'));
  }

  return (
    <Button
      look={losesShift ? 'softDanger' : 'soft'}
      icon={X}
      label={t('request.cancel')}
      onPress={cancel}
    />
  );
}
