import { ScrollView, StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useAgency';
import { useDialogs } from '../../hooks/useDialogs';
import { useLabels } from '../../hooks/useLabels';
import { useFilterChoices, useShiftFilters } from '../../hooks/useShiftFilters';
import { space } from '../../styles/tokens';
import { DateFilter } from './DateFilter';
import { DistanceFilter } from './DistanceFilter';
import { FilterChip } from './FilterChip';

const ANY = '';

export function FilterBar() {
  const t = useLabels();
  const format = useFormat();
  const dialogs = useDialogs();
  const getChoices = useFilterChoices();
  const { filters, change } = useShiftFilters();
  const { role, minRate } = filters;

  async function chooseRole() {
    const { roles } = await getChoices();
    const answer = await dialogs.choose({
      title: t('filter.role'),
      options: [
        { value: ANY, label: t('filter.role.any') },
        ...roles.map(value => ({ value, label: value })),
      ],
      chosen: role ?? ANY,
    });
    if (answer !== null) change({ role: answer || undefined });
  }

  async function chooseRate() {
    const { rates } = await getChoices();
    const answer = await dialogs.choose({
      title: t('filter.rate'),
      options: [
        { value: ANY, label: t('filter.rate.any') },
        ...rates.map(value => ({
          value,
          label: t('filter.rate.atLeast', { amount: format.money(value) }),
        })),
      ],
      chosen: minRate ?? ANY,
    });
    if (answer !== null) change({ minRate: answer || undefined });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <DateFilter />
      <DistanceFilter />
      <FilterChip
        filter={t('filter.role')}
        choice={role}
        onPress={chooseRole}
      />
      <FilterChip
        filter={t('filter.rate')}
        choice={
          minRate && t('filter.rate.chosen', { amount: format.money(minRate) })
        }
        onPress={chooseRate}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
