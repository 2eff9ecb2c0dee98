import {
  checkTones,
  type CheckStatus,
} from '@rotalight/core/profile/checkTones';
import { useLabels } from '../../hooks/useLabels';
import { Pill } from '../ui/Pill';

export function CheckPill({ status }: { status: CheckStatus }) {
  const t = useLabels();
  return <Pill tone={checkTones[status]} label={t(`checkStatus.${status}`)} />;
}
