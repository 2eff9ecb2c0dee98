import { addMinutes } from '@rotalight/core/time/dates';
import { useEffect } from 'react';
import { useIsInFront } from './useIsInFront';
import { useLabels } from './useLabels';
import { useOutboxByState } from './useOutbox';
import { useDevice } from './useServices';

const REMINDER_ID = 'unsent';
const REMIND_AFTER_MIN = 10;

/** The outbox sends only while the app runs, so this asks the worker back. */
export function useUnsentReminder() {
  const t = useLabels();
  const { system, notifications, crashReporter } = useDevice();
  const unsent = useOutboxByState().waiting.length;
  const leftUnsent = useIsInFront() ? 0 : unsent;
  useEffect(() => {
    if (leftUnsent === 0) {
      notifications.cancel([REMINDER_ID]).catch(crashReporter.report);
      return;
    }
    const reminder = {
      id: REMINDER_ID,
      title: t('outbox.reminder', { n: leftUnsent }),
      body: t('outbox.reminderHint'),
      channel: { id: 'outbox', name: t('outbox'), isUrgent: false },
      data: {},
    };
    notifications
      .schedule(reminder, addMinutes(system.now(), REMIND_AFTER_MIN))
      .catch(crashReporter.report);
  }, [leftUnsent, t, system, notifications, crashReporter]);
}
