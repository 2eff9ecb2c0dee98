import {
  useMarkRead,
  useUnreadCount,
  type Inbox,
  type InboxItem,
} from '../../hooks/useInbox';
import { useLabels } from '../../hooks/useLabels';
import { Button } from '../ui/Button';
import { SectionTitle } from '../ui/SectionTitle';

type Props = { inbox: Inbox; newest: InboxItem | undefined };

export function MarkAllRead({ inbox, newest }: Props) {
  const t = useLabels();
  const count = useUnreadCount(inbox);
  const markRead = useMarkRead(inbox);
  if (count === 0 || !newest) return null;

  return (
    <SectionTitle title={t('unread.count', { n: count })}>
      <Button
        isSmall
        look="plain"
        label={t('unread.markAll')}
        onPress={() => markRead(newest.id, { andEarlier: true })}
      />
    </SectionTitle>
  );
}
