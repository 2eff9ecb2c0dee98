import { useUnreadThreads } from '../../hooks/useChat';
import { useNews } from '../../hooks/useNews';
import { useNotifications } from '../../hooks/useNotifications';
import {
  useOpenTappedNotification,
  useRegisterForPush,
  useRingOnPush,
} from '../../hooks/usePush';

/** Brings what the agency says to the worker's notice, whichever screen is open. */
export function LiveUpdates() {
  useRegisterForPush();
  useRingOnPush();
  useOpenTappedNotification();

  // Whatever a count promises has to open with no signal.
  useUnreadThreads();
  useNews();
  useNotifications();
  return null;
}
