import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

/** A cell with a main line and a quieter one. */
export function TwoLines({
  main,
  detail,
}: {
  main: ReactNode;
  detail?: ReactNode;
}) {
  return (
    <div>
      <Text size="sm" fw={500}>
        {main}
      </Text>
      <Text size="sm" c="dimmed">
        {detail}
      </Text>
    </div>
  );
}
