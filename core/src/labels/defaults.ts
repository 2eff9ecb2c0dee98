import { attendanceLabels } from './areas/attendance';
import { chatLabels } from './areas/chat';
import { commonLabels } from './areas/common';
import { expenseLabels } from './areas/expenses';
import { fileLabels } from './areas/files';
import { homeLabels } from './areas/home';
import { newsLabels } from './areas/news';
import { notificationLabels } from './areas/notifications';
import { outboxLabels } from './areas/outbox';
import { passkeyLabels } from './areas/passkeys';
import { payLabels } from './areas/pay';
import { profileLabels } from './areas/profile';
import { reportLabels } from './areas/reports';
import { safetyLabels } from './areas/safety';
import { scheduleLabels } from './areas/schedule';
import { shiftLabels } from './areas/shifts';
import { signInLabels } from './areas/signIn';
import { timesheetLabels } from './areas/timesheets';
import { terms } from './terms';

/** Every word that the phone shows. The app fills in each `{{value}}`. */
export const defaultLabels = {
  ...terms,
  ...commonLabels,
  ...signInLabels,
  ...homeLabels,
  ...fileLabels,
  ...shiftLabels,
  ...scheduleLabels,
  ...attendanceLabels,
  ...notificationLabels,
  ...safetyLabels,
  ...timesheetLabels,
  ...outboxLabels,
  ...expenseLabels,
  ...reportLabels,
  ...chatLabels,
  ...newsLabels,
  ...payLabels,
  ...profileLabels,
  ...passkeyLabels,
};

export type LabelKey = keyof typeof defaultLabels;

export function isLabelKey(key: string): key is LabelKey {
  return Object.hasOwn(defaultLabels, key);
}
