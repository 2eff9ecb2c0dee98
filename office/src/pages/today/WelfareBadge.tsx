import { Badge, Text } from '@mantine/core';
import type { TodayShift } from '@rotalight/core/attendance/today';
import { useFormat } from '../../hooks/useAgency';

const looks = {
  due: { color: 'blue', words: 'Check due at' },
  missed: { color: 'amber', words: 'Missed a check at' },
  escalated: { color: 'red', words: 'No answer at' },
  answered: { color: 'green', words: 'OK at' },
  help: { color: 'red', words: 'Help at' },
};

/** How a worker's latest welfare check stands. */
export function WelfareBadge({ shift }: { shift: TodayShift }) {
  const format = useFormat();
  if (!shift.lastCheck)
    return shift.loneWorker && <Badge color="grey">Lone shift</Badge>;

  const { status, dueAt, response, respondedAt, acknowledgedAt } =
    shift.lastCheck;
  const { color, words } =
    looks[response === 'ok' ? 'answered' : (response ?? status)];
  return (
    <>
      <Badge color={acknowledgedAt ? 'grey' : color}>
        {words} {format.time(respondedAt ?? dueAt, shift.site.timeZone)}
      </Badge>
      {acknowledgedAt && (
        <Text size="sm" c="dimmed">
          Acknowledged
        </Text>
      )}
    </>
  );
}
