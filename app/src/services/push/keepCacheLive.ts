import type { QueryClient } from '@tanstack/react-query';
import { agencyKey } from '../agency';
import { chatKeys, receiveMessage } from '../chat/chatCache';
import { subjectOf, type Subject } from '../notifications/subjects';
import type { LiveSocket } from '../socket';
import type { Push, PushService } from './PushService';
import { refresh } from './refresh';

/** The first word of each query key that a decision makes stale. */
const staleAfter: Record<Subject, string[]> = {
  shift: ['shifts', 'timesheets'],
  timesheet: ['timesheets'],
  expense: ['expenses'],
  document: ['documents'],
  bank: ['bank'],
  pay: ['pay'],
};

/** Lets whatever is on screen follow the server by itself. */
export function keepCacheLive(
  queryClient: QueryClient,
  socket: LiveSocket,
  push: PushService,
) {
  const refreshAll = (...names: string[]) =>
    names.forEach(name => refresh(queryClient, [name]));

  function follow(pushed: Push) {
    switch (pushed.type) {
      case 'message':
        return receiveMessage(queryClient, pushed.message);
      case 'news':
        return refreshAll('news');
      case 'decision':
        return refreshAll(
          'notifications',
          ...staleAfter[subjectOf[pushed.notification.kind]],
        );
      case 'welfare':
        return refreshAll('welfare', 'shifts');
    }
  }

  push.onMessage(follow);
  socket
    .on('config.changed', () => refresh(queryClient, agencyKey))
    .on('message.read', () => refresh(queryClient, chatKeys.conversations))
    .on('news.withdrawn', () => refreshAll('news'));
}
