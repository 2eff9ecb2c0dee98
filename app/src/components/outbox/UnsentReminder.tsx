import { addMinutes } from '@rotalight/core/time/dates';
import { useEffect, useState } from 'react';
import { useLabels } from '../../hooks/useLabels';
import { useOutboxByState } from '../../hooks/useOutbox';
import { useDevice } from '../../hooks/useServices';

const REMINDER_ID = 'unsent';
const REMIND_AFTER_MIN = 10;

/** The outbox sends only while the app runs, so this asks the worker back. */
export function UnsentReminder() {
  const t = useLabels();
  const { system, notifications, crashReporter } = useDevice();
  const unsent = useOutboxByState().waiting.length;
  const [isInFront, setIsInFront] = useState(true);
  useEffect(() => system.watchForeground(setIsInFront), [system]);

  const leftUnsent = isInFront ? 0 : unsent;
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

  return null;
}
