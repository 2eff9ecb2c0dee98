import { Box, Button, Group, Stack, Text } from '@mantine/core';
import { hasCode } from '@rotalight/core/api/ApiError';
import { colors, tones } from '@rotalight/core/look/colors';
import type { Alert } from '@rotalight/core/safety/alerts';
import { describeAlert } from '@rotalight/core/safety/describeAlert';
import { telUrl } from '@rotalight/core/safety/telUrl';
import { SECOND_MS } from '@rotalight/core/time/dates';
import { useEffect, useState } from 'react';
import { Phone } from 'react-feather';
import { NoteButton } from '../../components/NoteButton';
import { useFormat } from '../../hooks/useAgency';
import { useLiveEvent } from '../../hooks/useLive';
import { useList } from '../../hooks/useQueries';
import { api } from '../../services/api';
import { refresh } from '../../services/queryClient';
import { soundSiren } from '../../services/siren';
import { AlertFacts } from './AlertFacts';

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

  // A call that comes while the note is being typed must not be closed with it.
  const [calledAt, setCalledAt] = useState(alert.calledAt);
  const seeLastCall = () => setCalledAt(alert.calledAt);

  async function acknowledge(note: string) {
    try {
      await api.post(`/admin/alerts/${alert.id}/acknowledge`, {
        note,
        calledAt,
      });
    } catch (error) {
      if (hasCode(error, 'called_again')) seeLastCall();
      throw error;
    }
  }

  return (
    <Box role="alert" py="xs" px="md" bg={ground} c={ink}>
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
          title={`Acknowledge: ${headline}`}
          field="note"
          hint="Say what you found out or did. This stops the sound and the e-mails for everyone."
          onOpen={seeLastCall}
          action={acknowledge}
        />
      </Group>
    </Box>
  );
}

/** Every open alert, on every page, until somebody acknowledges it. */
export function AlertBanner() {
  const list = useList<Alert>('/admin/alerts', { status: 'open' }, alsoPolled);
  const alerts = list.data ?? [];
  const hasAlerts = alerts.length > 0;
  useLiveEvent('alerts.changed', () => refresh('/admin/alerts'));
  useEffect(() => (hasAlerts ? soundSiren() : undefined), [hasAlerts]);

  if (!hasAlerts) return null;
  return (
    <Stack component="section" aria-label="Open safety alerts" gap={1}>
      {' '}
      {alerts.map(alert => (
        <OpenAlert key={alert.id} alert={alert} />
      ))}
      {list.hasNextPage && (
        <Text fw={600}>
          More are open, and will show as these are acknowledged.
        </Text>
      )}
    </Stack>
  );
}
