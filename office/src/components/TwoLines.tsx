import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

type Props = { main: ReactNode; detail?: ReactNode };

/** A cell with a main line and a quieter one. */
export function TwoLines({ main, detail }: Props) {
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
