import { categoryName } from '@rotalight/core/expenses/categoryName';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AlignLeft from 'react-native-feather/icons/AlignLeft';
import CreditCard from 'react-native-feather/icons/CreditCard';
import Globe from 'react-native-feather/icons/Globe';
import Tag from 'react-native-feather/icons/Tag';
import { useAgency } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useToday } from '../../hooks/useToday';
import type {
  CheckedExpense,
  TypedExpense,
} from '../../services/expenses/expenseForm';
import { AttachmentsField } from '../files/AttachmentsField';
import { LinkedShiftField } from '../shifts/LinkedShiftField';
import { ChoiceField } from '../ui/ChoiceField';
import { DateField } from '../ui/DateField';
import { Row } from '../ui/layout';
import { TextField } from '../ui/TextField';

type Props = { control: Control<TypedExpense, unknown, CheckedExpense> };

export function ExpenseFields({ control }: Props) {
  const t = useLabels();
  const today = useToday();
  const categories = useAgency().config.expenseCategories.map(value => ({
    value,
    label: categoryName(value, t),
  }));

  return (
    <>
      <AttachmentsField
        control={control}
        name="attachments"
        label={t('expense.receipt')}
      />
      <Row style={styles.money}>
        <View style={styles.amount}>
          <TextField
            control={control}
            name="amount"
            label={t('expense.amount')}
            icon={CreditCard}
            inputMode="decimal"
          />
        </View>
        <View style={styles.currency}>
          <TextField
            control={control}
            name="currency"
            label={t('expense.currency')}
            icon={Globe}
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={3}
            selectTextOnFocus
          />
        </View>
      </Row>
      <ChoiceField
        control={control}
        name="category"
        label={t('expense.category')}
        icon={Tag}
        options={categories}
      />
      <DateField
        control={control}
        name="date"
        label={t('expense.date')}
        latest={today}
      />
      <TextField
        control={control}
        name="description"
        label={t('expense.description')}
        placeholder={t('expense.descriptionHint')}
        icon={AlignLeft}
        multiline
      />
      <LinkedShiftField control={control} name="shiftId" />
    </>
  );
}

const styles = StyleSheet.create({
  money: { alignItems: 'flex-start' },
  amount: { flex: 6 },
  currency: { flex: 5 },
});
