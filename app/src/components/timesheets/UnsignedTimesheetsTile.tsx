import { useNavigation } from '@react-navigation/native';
import Clock from 'react-native-feather/icons/Clock';
import { useIsModuleOn } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useUnsignedCount } from '../../hooks/useTimesheets';
import { StatTile } from '../ui/StatTile';

export function UnsignedTimesheetsTile() {
  const t = useLabels();
  const navigation = useNavigation();
  const count = useUnsignedCount();
  if (!useIsModuleOn('timesheets')) return null;

  return (
    <StatTile
      icon={Clock}
      tone={count > 0 ? 'amber' : 'grey'}
      count={count}
      label={t('timesheets.unsigned')}
      onPress={() => navigation.navigate('Timesheets')}
    />
  );
}
