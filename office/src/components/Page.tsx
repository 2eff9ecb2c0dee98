import { Group, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';

type Props = { title: string; actions?: ReactNode; children: ReactNode };

export function Page({ title, actions, children }: Props) {
  return (
    <Stack>
      <title>{`${title} · Rotalight`}</title>
      <Group justify="space-between" mih={36}>
        <Title order={1} size="h2">
          {title}
        </Title>
        <Group gap="sm">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}
