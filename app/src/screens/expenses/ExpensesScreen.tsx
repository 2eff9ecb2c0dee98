import { useNavigation } from '@react-navigation/native';
import Plus from 'react-native-feather/icons/Plus';
import ShoppingBag from 'react-native-feather/icons/ShoppingBag';
import { DraftCard } from '../../components/expenses/DraftCard';
import { ExpenseCard } from '../../components/expenses/ExpenseCard';
import { Screen } from '../../components/shell/Screen';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Footer } from '../../components/ui/Footer';
import { List } from '../../components/ui/List';
import { Loaded } from '../../components/ui/Loaded';
import { useExpenseDrafts } from '../../hooks/useExpenseDrafts';
import { useExpenses } from '../../hooks/useExpenses';
import { useLabels } from '../../hooks/useLabels';

export function ExpensesScreen() {
  const t = useLabels();
  const navigation = useNavigation();
  const drafts = useExpenseDrafts();
  const claims = useExpenses();
  const claimed = claims.data ?? [];
  // A draft is removed only after its claim, which takes its id, is queued.
  const unclaimed = drafts.all.filter(
    draft => !claimed.some(({ id }) => id === draft.id),
  );

  return (
    <Screen title={t('expenses')}>
      <List
        query={{ ...claims, data: [...unclaimed, ...claimed] }}
        renderItem={item =>
          'typed' in item ? (
            <DraftCard draft={item} />
          ) : (
            <ExpenseCard claim={item} />
          )
        }
        empty={
          <Loaded query={claims}>
            {() => (
              <EmptyState
                icon={ShoppingBag}
                title={t('expense.none')}
                hint={t('expense.noneHint')}
              />
            )}
          </Loaded>
        }
      />
      <Footer>
        <Button
          icon={Plus}
          label={t('expense.new')}
          onPress={() => navigation.navigate('ExpenseForm')}
        />
      </Footer>
    </Screen>
  );
}
