import AlertCircle from 'react-native-feather/icons/AlertCircle';
import { useLabels } from '../../hooks/useLabels';
import type { Write } from '../../services/outbox/writeKinds';
import { labelOfCode } from '../../services/problem';
import { Notice } from '../ui/Notice';

/** Why the server refused a write, if it did. */
export function RefusalNotice({ write }: { write: Pick<Write, 'refusal'> }) {
  const t = useLabels();
  if (!write.refusal) return null;

  const { code, message, fields = {} } = write.refusal;
  const label = labelOfCode(code);
  const why = label === 'error.unknown' ? message : t(label);
  return (
    <Notice
      tone="red"
      icon={AlertCircle}
      message={[why, ...Object.values(fields)].join('\n')}
    />
  );
}
