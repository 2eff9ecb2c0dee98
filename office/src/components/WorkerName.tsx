import { Badge, Group, Text } from '@mantine/core';
import type { PendingRequest } from '@rotalight/core/shifts/rota';
import { fullName } from '@rotalight/core/staff/user';

export function WorkerName({ worker }: { worker: PendingRequest['worker'] }) {
  return (
    <Group gap="xs">
      <Text size="sm" fw={500}>
        {fullName(worker)}
      </Text>
      {worker.hasRightToWorkLapsed && (
        <Badge color="red">Right to work lapsed</Badge>
      )}
    </Group>
  );
}
