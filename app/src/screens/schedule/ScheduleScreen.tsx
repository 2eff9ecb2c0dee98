import Calendar from 'react-native-feather/icons/Calendar';
import { Screen } from '../../components/shell/Screen';
import { ShiftCard } from '../../components/shifts/ShiftCard';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { useLabels } from '../../hooks/useLabels';
import { useNow } from '../../hooks/useNow';
import { useMyShifts } from '../../hooks/useShifts';
import { isRunning, isUpcoming } from '../../services/shifts/shiftState';

export function ScheduleScreen() {
  const t = useLabels();
  const now = useNow();
  const { data, error, refetch } = useMyShifts();
  const shifts = data?.filter(
    shift => isRunning(shift) || isUpcoming(shift, now),
  );
  return (
    <Screen title={t('schedule')}>
      <List
        query={{ data: shifts, error, refetch }}
        renderItem={shift => <ShiftCard shift={shift} />}
        empty={
          <EmptyState
            icon={Calendar}
            title={t('schedule.empty')}
            hint={t('home.noShiftsHint')}
          />
        }
      />
    </Screen>
  );
}
