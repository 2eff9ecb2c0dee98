import { useIsModuleOn } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useTimesheetsDestination } from '../../navigation/destinations/timesheets';
import { StatTile } from '../ui/StatTile';

export function UnsignedTimesheetsTile() {
  const t = useLabels();
  const { icon, count, open } = useTimesheetsDestination();
  if (!useIsModuleOn('timesheets')) return null;
  return (
    <StatTile
      icon={icon}
      tone="amber"
      count={count}
      label={t('timesheets.unsigned')}
      onPress={open}
    />
  );
}
