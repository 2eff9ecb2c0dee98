import type { StaticScreenProps } from '@react-navigation/native';
import { categoryName } from '@rotalight/core/expenses/categoryName';
import { ClaimAgainButton } from '../../components/expenses/ClaimAgainButton';
import { ExpenseProgress } from '../../components/expenses/ExpenseProgress';
import { ExpenseStatusPill } from '../../components/expenses/ExpenseStatusPill';
import { FileRow } from '../../components/files/FileRow';
import { Screen } from '../../components/shell/Screen';
import { LinkedShiftCard } from '../../components/shifts/LinkedShiftCard';
import { Card } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/DetailRow';
import { Footer } from '../../components/ui/Footer';
import { Spread } from '../../components/ui/layout';
import { Loaded } from '../../components/ui/Loaded';
import { Scroll } from '../../components/ui/Scroll';
import { Text } from '../../components/ui/Text';
import { useFormat } from '../../hooks/useAgency';
import { useExpense } from '../../hooks/useExpenses';
import { useLabels } from '../../hooks/useLabels';
import { colors } from '../../styles/tokens';

export function ExpenseScreen({
  route,
}: StaticScreenProps<{ expenseId: string }>) {
  const t = useLabels();
  const format = useFormat();
  const query = useExpense(route.params.expenseId);

  return (
    <Screen title={t('expense')}>
      <Loaded query={query}>
        {claim => (
          <>
            <Scroll onRefresh={query.refetch}>
              <ExpenseProgress claim={claim} />
              <Card>
                <Spread>
                  <Text variant="headline" color={colors.primaryDark}>
                    {format.money(claim.amount, claim.currency)}
                  </Text>
                  <ExpenseStatusPill claim={claim} />
                </Spread>
                <Text selectable>{claim.description}</Text>
                <DetailRow
                  label={t('expense.category')}
                  value={categoryName(claim.category, t)}
                />
                <DetailRow
                  label={t('expense.date')}
                  value={format.date(claim.date, 'withYear')}
                />
              </Card>
              {claim.receipt && (
                <FileRow file={claim.receipt} name={t('expense.receipt')} />
              )}
              {claim.shift && <LinkedShiftCard shift={claim.shift} />}
            </Scroll>
            {'status' in claim && claim.status === 'rejected' && (
              <Footer>
                <ClaimAgainButton claim={claim} />
              </Footer>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
