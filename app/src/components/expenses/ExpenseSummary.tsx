import { moneySchema } from '@rotalight/core/expenses/amount';
import { categoryName } from '@rotalight/core/expenses/categoryName';
import type { ReactNode } from 'react';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import type { ExpenseDraft } from '../../services/expenses/draftDisk';
import { DateTile } from '../ui/DateTile';
import { Summary } from '../ui/Summary';
import { Text } from '../ui/Text';

type Props = { details: ExpenseDraft['typed']; pill: ReactNode };

/** Of a claim, or of a draft that may still lack its category and amount. */
export function ExpenseSummary({ details, pill }: Props) {
  const t = useLabels();
  const format = useFormat();
  const money = moneySchema.safeParse(details).data;
  return (
    <Summary
      leading={<DateTile date={details.date} />}
      title={money ? format.money(money.amount, money.currency) : t('expense')}
      detail={categoryName(details.category, t)}
      aside={pill}
    >
      {details.description ? (
        <Text variant="small" numberOfLines={2}>
          {details.description}
        </Text>
      ) : null}
    </Summary>
  );
}
