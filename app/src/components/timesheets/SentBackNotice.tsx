import AlertCircle from 'react-native-feather/icons/AlertCircle';
import { useLabels } from '../../hooks/useLabels';
import type { Entry } from '../../services/timesheets/entries';
import { RefusalNotice } from '../outbox/RefusalNotice';
import { Notice } from '../ui/Notice';

/** Why the server refused a timesheet, or why the agency rejected it. */
export function SentBackNotice({ entry }: { entry: Entry }) {
  const t = useLabels();
  if (entry.write) return <RefusalNotice write={entry.write} />;

  const reason = entry.timesheet?.rejectionReason;
  if (!reason) return null;
  return (
    <Notice
      tone="red"
      icon={AlertCircle}
      message={t('timesheet.rejectedBecause', { reason })}
    />
  );
}
