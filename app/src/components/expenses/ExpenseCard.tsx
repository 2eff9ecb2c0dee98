import { useNavigation } from '@react-navigation/native';
import type { Claim } from '../../hooks/useExpenses';
import { Card } from '../ui/Card';
import { ExpenseStatusPill } from './ExpenseStatusPill';
import { ExpenseSummary } from './ExpenseSummary';

export function ExpenseCard({ claim }: { claim: Claim }) {
  const navigation = useNavigation();

  function open() {
    if ('write' in claim && claim.write.refusal) {
      navigation.navigate('ExpenseForm', { writeId: claim.id });
    } else {
      navigation.navigate('Expense', { expenseId: claim.id });
    }
  }

  return (
    <Card onPress={open}>
      <ExpenseSummary
        details={claim}
        pill={<ExpenseStatusPill claim={claim} />}
      />
    </Card>
  );
}
