import { Button, Grid } from '@mantine/core';
import { categoryName } from '@rotalight/core/expenses/categoryName';
import type { Expense } from '@rotalight/core/expenses/schemas';
import { fullName } from '@rotalight/core/staff/user';
import { useState } from 'react';
import { PagedTable } from '../../components/PagedTable';
import { TwoLines } from '../../components/TwoLines';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useList } from '../../hooks/useQueries';
import { ClaimReview } from './ClaimReview';

/** The claims that wait. Deciding one brings up the oldest that is left. */
export function ExpenseApprovals() {
  const t = useLabels();
  const format = useFormat();
  const list = useList<Expense>('/admin/expenses');
  const [chosenId, setChosenId] = useState<string>();
  const shown =
    list.data?.find(claim => claim.id === chosenId) ?? list.data?.[0];

  return (
    <Grid>
      <Grid.Col span={{ base: 12, sm: shown ? 7 : 12 }}>
        <PagedTable
          list={list}
          empty="No expense claims are waiting."
          columns={{
            Worker: claim => (
              <TwoLines
                main={fullName(claim.worker)}
                detail={claim.shift?.site.name}
              />
            ),
            Expense: claim => (
              <TwoLines
                main={categoryName(claim.category, t)}
                detail={format.date(claim.date, 'medium')}
              />
            ),
            Amount: claim => format.money(claim.amount, claim.currency),
          }}
          actions={claim => (
            <Button
              size="xs"
              variant={claim === shown ? 'filled' : 'light'}
              aria-pressed={claim === shown}
              onClick={() => setChosenId(claim.id)}
            >
              Review
            </Button>
          )}
        />
      </Grid.Col>
      {shown && (
        <Grid.Col span={{ base: 12, sm: 5 }}>
          <ClaimReview key={shown.id} claim={shown} />
        </Grid.Col>
      )}
    </Grid>
  );
}
