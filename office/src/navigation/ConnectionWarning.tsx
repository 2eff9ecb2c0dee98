import { Alert } from '@mantine/core';
import { useTimeout } from '@mantine/hooks';
import { SECOND_MS } from '@rotalight/core/time/dates';
import { useState } from 'react';
import { WifiOff } from 'react-feather';
import { useIsLive } from '../hooks/useLive';

/** Longer than the socket takes to reopen with a fresh token. */
const GRACE_MS = 3 * SECOND_MS;

function AfterGrace() {
  const [isOverdue, setIsOverdue] = useState(false);
  useTimeout(() => setIsOverdue(true), GRACE_MS, { autoInvoke: true });
  if (!isOverdue) return null;

  return (
    <Alert
      color="amber"
      radius={0}
      py="xs"
      icon={<WifiOff />}
      title="The live connection is down"
    >
      Safety alerts and messages won’t show here until it is back. It is being
      retried.
    </Alert>
  );
}

export function ConnectionWarning() {
  return useIsLive() ? null : <AfterGrace />;
}
