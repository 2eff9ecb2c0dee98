import { Badge, Text } from '@mantine/core';
import {
  checkTones,
  type CheckStatus,
} from '@rotalight/core/profile/checkTones';
import { useLabels } from '../../hooks/useLabels';

type Props = { status: CheckStatus; note: string | null };

export function CheckBadge({ status, note }: Props) {
  const t = useLabels();
  return (
    <>
      <Badge color={checkTones[status]}>{t(`checkStatus.${status}`)}</Badge>
      {note && (
        <Text size="sm" c="dimmed">
          {note}
        </Text>
      )}
    </>
  );
}
