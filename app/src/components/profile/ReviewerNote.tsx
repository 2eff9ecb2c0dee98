import type { CheckStatus } from '@rotalight/core/profile/checkTones';
import MessageSquare from 'react-native-feather/icons/MessageSquare';
import { useLabels } from '../../hooks/useLabels';
import { Notice } from '../ui/Notice';

type Props = { record: { status: CheckStatus; reviewerNote: string | null } };

export function ReviewerNote({ record }: Props) {
  const t = useLabels();
  if (!record.reviewerNote) return null;
  return (
    <Notice
      tone={record.status === 'rejected' ? 'red' : 'grey'}
      icon={MessageSquare}
      message={t('profile.reviewerNote', { note: record.reviewerNote })}
    />
  );
}
