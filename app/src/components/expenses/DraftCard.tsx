import { useNavigation } from '@react-navigation/native';
import { useLabels } from '../../hooks/useLabels';
import type { ExpenseDraft } from '../../services/expenses/draftDisk';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { ExpenseSummary } from './ExpenseSummary';

export function DraftCard({ draft }: { draft: ExpenseDraft }) {
  const t = useLabels();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('ExpenseForm', { draft })}>
      <ExpenseSummary
        details={draft.typed}
        pill={<Pill tone="grey" label={t('expense.status.draft')} />}
      />
    </Card>
  );
}
