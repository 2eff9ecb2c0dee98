import type { PlannedCheck } from '@rotalight/core/safety/checks';
import { useEffect, useState } from 'react';
import { createAlarmSetter } from '../services/safety/alarms';
import { useAlarmPermissions } from './useAlarmPermissions';
import { useLabels } from './useLabels';
import { useDevice } from './useServices';

/** Keeps the phone's alarms in step with the checks. Null leaves them alone. */
export function useWelfareAlarms(unanswered: PlannedCheck[] | null) {
  const t = useLabels();
  const device = useDevice();
  const { report } = device.crashReporter;
  const { permissions, askToNotify } = useAlarmPermissions();
  const [setAlarms] = useState(() => createAlarmSetter(device));
  const hasChecks = Boolean(unanswered?.length);

  useEffect(() => {
    if (hasChecks) askToNotify().catch(report);
  }, [hasChecks, askToNotify, report]);

  // An alarm keeps the permissions that it was set under, so a change sets it again.
  useEffect(() => {
    if (unanswered) setAlarms(unanswered, t).catch(report);
  }, [unanswered, permissions, t, setAlarms, report]);
}
