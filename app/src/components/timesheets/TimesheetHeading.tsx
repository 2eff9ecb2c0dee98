import type { Entry } from '../../services/timesheets/entries';
import { ShiftSummary } from '../shifts/ShiftSummary';
import { Card } from '../ui/Card';
import { SentBackNotice } from './SentBackNotice';
import { TimesheetPill } from './TimesheetPill';

export function TimesheetHeading({ entry }: { entry: Entry }) {
  return (
    <Card>
      <ShiftSummary
        shift={entry.shift}
        aside={<TimesheetPill entry={entry} />}
      />
      <SentBackNotice entry={entry} />
    </Card>
  );
}
