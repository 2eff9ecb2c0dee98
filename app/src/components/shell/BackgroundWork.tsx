import type { ReactNode } from 'react';
import { useOfflineCopies } from '../../hooks/useOfflineCopies';
import {
  useOpenTappedNotification,
  useRegisterForPush,
  useRingOnPush,
} from '../../hooks/usePush';
import { useUnsentReminder } from '../../hooks/useUnsentReminder';
import { useUserFromProfile } from '../../hooks/useUserFromProfile';

/** What goes on whichever screen is open. None of it redraws the children. */
export function BackgroundWork({ children }: { children: ReactNode }) {
  useOfflineCopies();
  useUserFromProfile();
  useUnsentReminder();
  useRegisterForPush();
  useRingOnPush();
  useOpenTappedNotification();
  return children;
}
