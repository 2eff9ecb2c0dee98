import { StackActions, useNavigation } from '@react-navigation/native';
import type { Expense } from '@rotalight/core/expenses/schemas';
import Edit3 from 'react-native-feather/icons/Edit3';
import { useAccount } from '../../hooks/useAccount';
import { useDownloadOptions } from '../../hooks/useFiles';
import { useLabels } from '../../hooks/useLabels';
import { typedExpense } from '../../services/expenses/expenseForm';
import { Button } from '../ui/Button';

/** A rejected claim can't be edited, so this starts a new one from it. */
export function ClaimAgainButton({ claim }: { claim: Expense }) {
  const t = useLabels();
  const navigation = useNavigation();
  const { queryClient } = useAccount();
  const download = useDownloadOptions(claim.receipt);

  async function openCopy() {
    const uri = await queryClient.fetchQuery(download);
    const receipt = { ...claim.receipt, name: t('expense.receipt'), uri };
    const copy = typedExpense(claim, [receipt]);
    navigation.dispatch(StackActions.replace('ExpenseForm', { copy }));
  }

  return (
    <Button icon={Edit3} label={t('expense.claimAgain')} onPress={openCopy} />
  );
}
