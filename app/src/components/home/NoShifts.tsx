import Calendar from 'react-native-feather/icons/Calendar';
import Search from 'react-native-feather/icons/Search';
import { useIsModuleOn } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { openTab } from '../../navigation/openTab';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

export function NoShifts() {
  const t = useLabels();
  const canFindShifts = useIsModuleOn('findShifts');
  return (
    <Card>
      <EmptyState
        icon={Calendar}
        title={t('home.noShifts')}
        hint={t('home.noShiftsHint')}
      >
        {canFindShifts && (
          <Button
            icon={Search}
            label={t('findShifts')}
            onPress={() => openTab('findShifts')}
          />
        )}
      </EmptyState>
    </Card>
  );
}
