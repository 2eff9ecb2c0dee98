import Search from 'react-native-feather/icons/Search';
import { Screen } from '../../components/shell/Screen';
import { OpenShiftCard } from '../../components/shifts/OpenShiftCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { useLabels } from '../../hooks/useLabels';
import { useOpenShifts } from '../../hooks/useShifts';

export function FindShiftsScreen() {
  const t = useLabels();
  const openShifts = useOpenShifts();
  return (
    <Screen title={t('findShifts')}>
      <List
        query={openShifts}
        renderItem={shift => <OpenShiftCard shift={shift} />}
        empty={
          <EmptyState
            icon={Search}
            title={t('findShifts.empty')}
            hint={t('findShifts.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
