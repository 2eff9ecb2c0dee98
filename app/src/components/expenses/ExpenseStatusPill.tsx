import type { Expense } from '@rotalight/core/expenses/schemas';
import type { Claim } from '../../hooks/useExpenses';
import { useLabels } from '../../hooks/useLabels';
import type { Tone } from '../../styles/tokens';
import { WritePill } from '../outbox/WritePill';
import { Pill } from '../ui/Pill';

export const statusTones: Record<Expense['status'], Tone> = {
  submitted: 'blue',
  approved: 'green',
  rejected: 'red',
  paid: 'green',
};

export function ExpenseStatusPill({ claim }: { claim: Claim }) {
  const t = useLabels();
  if ('write' in claim) return <WritePill write={claim.write} />;
  return (
    <Pill
      tone={statusTones[claim.status]}
      label={t(`expense.status.${claim.status}`)}
    />
  );
}
