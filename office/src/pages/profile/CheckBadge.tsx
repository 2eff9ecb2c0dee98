import { Badge, Text } from '@mantine/core';
import { defaultLabels } from '@rotalight/core/labels/defaults';
import {
  checkTones,
  type CheckStatus,
} from '@rotalight/core/profile/checkTones';

type Props = { status: CheckStatus; note: string | null };

export function CheckBadge({ status, note }: Props) {
  return (
    <>
      <Badge color={checkTones[status]}>
        {defaultLabels[`checkStatus.${status}`]}
      </Badge>
      {note && (
        <Text size="sm" c="dimmed">
          {note}
        </Text>
      )}
    </>
  );
}
