import type { StaticScreenProps } from '@react-navigation/native';
import Clock from 'react-native-feather/icons/Clock';
import { Screen } from '../../components/shell/Screen';
import { CheckOutFirst } from '../../components/timesheets/CheckOutFirst';
import { SignedTimesheet } from '../../components/timesheets/SignedTimesheet';
import { TimesheetForm } from '../../components/timesheets/TimesheetForm';
import { TimesheetHeading } from '../../components/timesheets/TimesheetHeading';
import { EmptyState } from '../../components/ui/EmptyState';
import { Loaded } from '../../components/ui/Loaded';
import { Scroll } from '../../components/ui/Scroll';
import type { Action } from '../../hooks/useAction';
import { useLabels } from '../../hooks/useLabels';
import { useTimesheet } from '../../hooks/useTimesheets';
import { signedWorkOf } from '../../services/timesheets/contents';
import type { Entry } from '../../services/timesheets/entries';

function Timesheet({ entry, onRefresh }: { entry: Entry; onRefresh: Action }) {
  const signed = signedWorkOf(entry);
  const { attendance, site } = entry.shift;
  const isCheckedIn = attendance?.checkOutAt === null;
  if (!signed && !isCheckedIn) return <TimesheetForm entry={entry} />;

  return (
    <Scroll onRefresh={onRefresh}>
      <TimesheetHeading entry={entry} />
      {signed ? (
        <SignedTimesheet work={signed} timeZone={site.timeZone} />
      ) : (
        <CheckOutFirst shiftId={entry.id} />
      )}
    </Scroll>
  );
}

export function TimesheetScreen({
  route,
}: StaticScreenProps<{ shiftId: string }>) {
  const t = useLabels();
  const query = useTimesheet(route.params.shiftId);
  return (
    <Screen title={t('timesheet')}>
      <Loaded query={query}>
        {entry =>
          entry ? (
            <Timesheet key={entry.id} entry={entry} onRefresh={query.refetch} />
          ) : (
            <EmptyState icon={Clock} title={t('timesheet.notYet')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
