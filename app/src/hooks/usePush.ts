import { id } from '@rotalight/core/api/fields';
import type { Message } from '@rotalight/core/chat/schemas';
import { notificationSchema } from '@rotalight/core/notifications/schemas';
import { MINUTE_MS } from '@rotalight/core/time/dates';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { navigationRef } from '../navigation/navigationRef';
import { openRecord } from '../navigation/openRecord';
import type { Push } from '../services/push/PushService';
import { retrying } from '../services/retrying';
import { wordNotification } from '../utils/wordNotification';
import { useAccount } from './useAccount';
import { useAgency } from './useAgency';
import { useConversations } from './useChat';
import { useMarkRead } from './useInbox';
import { useIsInFront } from './useIsInFront';
import { useLabels } from './useLabels';
import { useDevice } from './useServices';

/** What a local notification opens. It goes by the same id. */
const targetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['chat', 'news']), id }),
  notificationSchema
    .pick({ id: true, kind: true, recordId: true })
    .extend({ type: z.literal('notifications') }),
]);
type Target = z.infer<typeof targetSchema>;

export function useRegisterForPush() {
  const { push } = useAccount();
  const { crashReporter } = useDevice();
  useEffect(() => {
    const registering = retrying(
      () => push.register(),
      MINUTE_MS,
      crashReporter,
    );
    registering.runNow();
    return () => registering.stop();
  }, [push, crashReporter]);
}

function isThreadOpen({ conversationId }: Message): boolean {
  const params: object = navigationRef.getCurrentRoute()?.params ?? {};
  return 'conversationId' in params && params.conversationId === conversationId;
}

/** Shows each push as a local notification. Welfare checks ring by their own alarms. */
export function useRingOnPush() {
  const t = useLabels();
  const { push } = useAccount();
  const { notifications, crashReporter } = useDevice();
  const agency = useAgency();
  const conversations = useConversations().data;
  const isInFront = useIsInFront();

  function ring(target: Target, words: { title: string; body: string }) {
    const { type } = target;
    if (
      type !== 'notifications' &&
      !agency.config.enabledModules.includes(type)
    )
      return;
    const channel = { id: type, name: t(type), isUrgent: false };
    notifications
      .show({ ...words, id: target.id, channel, data: target })
      .catch(crashReporter.report);
  }

  function ringForMessage(message: Message) {
    if (message.isFromStaff || (isInFront && isThreadOpen(message))) return;
    const { conversationId, body } = message;
    const conversation = conversations?.find(
      each => each.id === conversationId,
    );
    ring(
      { type: 'chat', id: conversationId },
      {
        title: conversation?.title ?? agency.name,
        body: body || t('file.photo'),
      },
    );
  }

  const ringFor = useEffectEvent((pushed: Push) => {
    if (pushed.type === 'message') ringForMessage(pushed.message);
    if (pushed.type === 'news') {
      const { headline } = pushed;
      ring(
        { type: 'news', id: headline.id },
        { title: t('news'), body: headline.title },
      );
    }
    if (pushed.type === 'decision') {
      const { notification } = pushed;
      ring(
        targetSchema.parse({ ...notification, type: 'notifications' }),
        wordNotification(t, notification),
      );
    }
  });
  useEffect(() => push.onMessage(pushed => ringFor(pushed)), [push]);
}

export function useOpenTappedNotification() {
  const { push } = useAccount();
  const markRead = useMarkRead('notifications');

  const open = useEffectEvent((target: Target | undefined) => {
    switch (target?.type) {
      case 'chat':
        return navigationRef.navigate('Thread', { conversationId: target.id });
      case 'news':
        return navigationRef.navigate('NewsItem', { newsId: target.id });
      case 'notifications':
        markRead(target.id);
        return openRecord(target);
    }
  });
  // Any other notification is opened by the part of the app that showed it.
  useEffect(
    () => push.onOpen(data => open(targetSchema.safeParse(data).data)),
    [push],
  );
}
