import { Box, Button, Group, Paper, Stack, Text } from '@mantine/core';
import { colors, tones } from '@rotalight/core/look/colors';
import type { Alert } from '@rotalight/core/safety/alerts';
import { describeAlert } from '@rotalight/core/safety/describeAlert';
import { telUrl } from '@rotalight/core/safety/telUrl';
import { SECOND_MS } from '@rotalight/core/time/dates';
import { useEffect, useSyncExternalStore } from 'react';
import { Phone, VolumeX } from 'react-feather';
import { useFormat } from '../../hooks/useAgency';
import { useLiveEvent } from '../../hooks/useLive';
import { useList } from '../../hooks/useQueries';
import { refresh } from '../../services/queryClient';
import { AlertFacts } from './AlertFacts';
import { NoteButton } from './NoteButton';
import { canSound, soundSiren, watchCanSound } from './siren';

/** An event can be lost between servers, or the fetch that follows it can fail. */
const alsoPolled = {
  refetchInterval: 15 * SECOND_MS,
  refetchIntervalInBackground: true,
};

function OpenAlert({ alert }: { alert: Alert }) {
  const { headline } = describeAlert(alert, useFormat());
  const { phone } = alert.worker;
  const { ink, ground } =
    alert.kind === 'help'
      ? { ink: colors.white, ground: tones.red.ink }
      : tones.red;
  const look = { variant: 'white', color: 'red' };

  return (
    <Paper role="alert" p="sm" px="md" radius="lg" bg={ground} c={ink}>
      <Group gap="sm">
        <Box flex="1 1 320px">
          <AlertFacts alert={alert} />
        </Box>
        {phone && (
          <Button
            {...look}
            component="a"
            href={telUrl(phone)}
            leftSection={<Phone size={16} />}
          >
            Call
          </Button>
        )}
        <NoteButton
          {...look}
          label="Acknowledge"
          subject={headline}
          hint="Say what you found out or did. This stops the sound and the e-mails for everyone."
          path={`/admin/alerts/${alert.id}/acknowledge`}
        />
      </Group>
    </Paper>
  );
}

/** It floats, so that nothing moves under the click that dismisses it. */
function SoundWarning() {
  const { ink, ground } = tones.amber;
  if (useSyncExternalStore(watchCanSound, canSound)) return null;
  return (
    <Paper
      role="status"
      pos="fixed"
      left={10}
      bottom={10}
      w={188}
      p="sm"
      bg={ground}
      c={ink}
      style={{ zIndex: 'var(--mantine-z-index-modal)', pointerEvents: 'none' }}
    >
      <VolumeX size={18} aria-hidden />
      <Text size="sm">
        This browser won’t sound alerts until you click on the page.
      </Text>
    </Paper>
  );
}

/** Every open alert, on every page, until somebody acknowledges it. */
export function AlertBanner() {
  const list = useList<Alert>('/admin/alerts', { status: 'open' }, alsoPolled);
  const alerts = list.data ?? [];
  const hasAlerts = alerts.length > 0;
  useLiveEvent('alerts.changed', () => refresh('/admin/alerts'));
  useEffect(() => (hasAlerts ? soundSiren() : undefined), [hasAlerts]);

  return (
    <>
      <SoundWarning />
      {hasAlerts && (
        <Stack
          component="section"
          aria-label="Open safety alerts"
          gap="xs"
          pos="sticky"
          top="var(--app-shell-header-height)"
          mah="40vh"
          py="xs"
          bg="white"
          style={{
            zIndex: 'calc(var(--mantine-z-index-app) - 1)',
            overflowY: 'auto',
          }}
        >
          {alerts.map(alert => (
            <OpenAlert key={alert.id} alert={alert} />
          ))}
          {list.hasNextPage && (
            <Text fw={600}>
              More are open, and will show as these are acknowledged.
            </Text>
          )}
        </Stack>
      )}
    </>
  );
}
