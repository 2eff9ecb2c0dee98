import Filter from 'react-native-feather/icons/Filter';
import Search from 'react-native-feather/icons/Search';
import { Screen } from '../../components/shell/Screen';
import { FilterBar } from '../../components/shifts/FilterBar';
import { OpenShiftCard } from '../../components/shifts/OpenShiftCard';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { useLabels } from '../../hooks/useLabels';
import {
  useFollowedPosition,
  useShiftFilters,
} from '../../hooks/useShiftFilters';
import { useOpenShifts } from '../../hooks/useShifts';
import { isFiltering } from '../../services/shifts/filters';

export function FindShiftsScreen() {
  const t = useLabels();
  const { filters, clear } = useShiftFilters();
  const openShifts = useOpenShifts(filters);
  useFollowedPosition();

  const empty = isFiltering(filters) ? (
    <EmptyState icon={Filter} title={t('findShifts.noMatch')}>
      <Button look="soft" label={t('findShifts.clear')} onPress={clear} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={Search}
      title={t('findShifts.empty')}
      hint={t('findShifts.emptyHint')}
    />
  );

  return (
    <Screen title={t('findShifts')}>
      <FilterBar />
      <List
        query={openShifts}
        renderItem={shift => (
          <OpenShiftCard shift={shift} seenFrom={filters.position} />
        )}
        empty={empty}
      />
    </Screen>
  );
}
