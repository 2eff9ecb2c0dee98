import { attendanceLabels } from './areas/attendance';
import { commonLabels } from './areas/common';
import { fileLabels } from './areas/files';
import { homeLabels } from './areas/home';
import { notificationLabels } from './areas/notifications';
import { scheduleLabels } from './areas/schedule';
import { shiftLabels } from './areas/shifts';
import { signInLabels } from './areas/signIn';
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
};

export type LabelKey = keyof typeof defaultLabels;

export function isLabelKey(key: string): key is LabelKey {
  return Object.hasOwn(defaultLabels, key);
}
