import type { Notification } from '@rotalight/core/notifications/schemas';
import type { Translate } from '../hooks/useLabels';

export function wordNotification(
  t: Translate,
  { kind, summary, reason }: Notification,
) {
  const why = reason && `${t('notification.reason')}: ${reason}`;
  return {
    title: t(`notification.${kind}`),
    body: [summary, why].filter(Boolean).join('\n'),
  };
}
