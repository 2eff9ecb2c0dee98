import { Group, Text } from '@mantine/core';
import type { Alert } from '@rotalight/core/safety/alerts';
import { describeAlert } from '@rotalight/core/safety/describeAlert';
import { useFormat } from '../../hooks/useAgency';

export function AlertFacts({ alert }: { alert: Alert }) {
  const { headline, facts } = describeAlert(alert, useFormat());
  return (
    <>
      <Text fw={600}>{headline}</Text>
      <Group gap="0 var(--mantine-spacing-lg)">
        {facts.map(({ name, value }) => (
          <Text key={name} size="sm">
            {name}: <b>{value}</b>
          </Text>
        ))}
      </Group>
    </>
  );
}
