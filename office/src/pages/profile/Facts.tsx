import { Group, Text } from '@mantine/core';
import type { Fact } from '@rotalight/core/profile/facts';
import { useLabels } from '../../hooks/useLabels';

export function Facts({ facts }: { facts: Fact[] }) {
  const t = useLabels();
  return (
    <Group component="dl" m={0} gap="8px 32px" align="flex-start">
      {facts.map(({ label, value }) => (
        <div key={label}>
          <Text component="dt" size="sm" c="dimmed">
            {t(label)}
          </Text>
          <Text
            component="dd"
            size="sm"
            fw={500}
            style={{ whiteSpace: 'pre-line' }}
          >
            {value ?? 'Not given'}
          </Text>
        </div>
      ))}
    </Group>
  );
}
