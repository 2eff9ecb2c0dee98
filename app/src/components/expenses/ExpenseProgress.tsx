import AlertCircle from 'react-native-feather/icons/AlertCircle';
import CheckCircle from 'react-native-feather/icons/CheckCircle';
import Clock from 'react-native-feather/icons/Clock';
import type { Claim } from '../../hooks/useExpenses';
import { useLabels } from '../../hooks/useLabels';
import { RefusalNotice } from '../outbox/RefusalNotice';
import { Notice } from '../ui/Notice';
import { statusTones } from './ExpenseStatusPill';

const icons = {
  submitted: Clock,
  approved: CheckCircle,
  rejected: AlertCircle,
  paid: CheckCircle,
};

/** Says what a claim's status means for the worker. */
export function ExpenseProgress({ claim }: { claim: Claim }) {
  const t = useLabels();
  if ('write' in claim) {
    return claim.write.refusal ? (
      <RefusalNotice write={claim.write} />
    ) : (
      <Notice
        tone="amber"
        icon={Clock}
        message={t('expense.progress.queued')}
      />
    );
  }

  const { status, rejectionReason } = claim;
  return (
    <Notice
      tone={statusTones[status]}
      icon={icons[status]}
      message={t(`expense.progress.${status}`, {
        reason: rejectionReason ?? '',
      })}
    />
  );
}
