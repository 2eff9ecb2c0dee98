import { useLabels } from '../../hooks/useLabels';
import { isWithAgency, type Entry } from '../../services/timesheets/entries';
import { WritePill } from '../outbox/WritePill';
import { Pill } from '../ui/Pill';

const statusTones = {
  draft: 'grey',
  submitted: 'blue',
  approved: 'green',
  rejected: 'red',
} as const;

export function TimesheetPill({ entry }: { entry: Entry }) {
  const t = useLabels();
  const { timesheet, write } = entry;
  if (write && !isWithAgency(timesheet)) return <WritePill write={write} />;

  const status = timesheet?.status ?? 'draft';
  return (
    <Pill tone={statusTones[status]} label={t(`timesheet.status.${status}`)} />
  );
}
