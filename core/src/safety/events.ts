import type { WelfareCheck } from './schemas';

export type SafetyEvents = {
  /** To the worker. */
  'welfare.due': (check: WelfareCheck) => void;
  /** To the worker: their alert was acknowledged, or they were checked out. */
  'welfare.changed': () => void;
  /** To coordinators, once however many alerts were raised or changed. */
  'alerts.changed': () => void;
};
