import type { Notification } from '@rotalight/core/notifications/schemas';
import Calendar from 'react-native-feather/icons/Calendar';
import Clock from 'react-native-feather/icons/Clock';
import CreditCard from 'react-native-feather/icons/CreditCard';
import FileText from 'react-native-feather/icons/FileText';
import ShoppingBag from 'react-native-feather/icons/ShoppingBag';
import { useMarkRead } from '../../hooks/useInbox';
import { useLabels } from '../../hooks/useLabels';
import { openRecord } from '../../navigation/openRecord';
import { subjectOf, type Subject } from '../../services/notifications/subjects';
import { colors, type Tone } from '../../styles/tokens';
import { wordNotification } from '../../utils/wordNotification';
import type { Icon } from '../ui/Glyph';
import { Text } from '../ui/Text';
import { InboxCard } from './InboxCard';

const icons: Record<Subject, Icon> = {
  shift: Calendar,
  timesheet: Clock,
  expense: ShoppingBag,
  document: FileText,
  bank: CreditCard,
  pay: CreditCard,
};

function toneOf(kind: Notification['kind']): Tone {
  if (/_(rejected|cancelled)$/.test(kind)) return 'red';
  if (/_(approved|paid)$/.test(kind)) return 'green';
  return kind === 'shift_changed' ? 'amber' : 'blue';
}

export function NotificationCard({
  notification,
}: {
  notification: Notification;
}) {
  const { title, body } = wordNotification(useLabels(), notification);
  const markRead = useMarkRead('notifications');
  const { id, kind, createdAt, readAt } = notification;

  function open() {
    if (!readAt) markRead(id);
    openRecord(notification);
  }

  return (
    <InboxCard
      icon={icons[subjectOf[kind]]}
      tone={toneOf(kind)}
      title={title}
      at={createdAt}
      isUnread={!readAt}
      onPress={open}
    >
      <Text variant="small" color={colors.muted}>
        {body}
      </Text>
    </InboxCard>
  );
}
