import { Button, SimpleGrid, Stack, Text } from '@mantine/core';
import type { RotaDay } from '@rotalight/core/shifts/rota';
import { useFormat } from '../../hooks/useAgency';

type Props = {
  days: string[];
  /** Only for the days that have shifts, once they are known. */
  counts: RotaDay[] | undefined;
  chosen: string | null;
  onChoose: (day: string | null) => void;
};

function Filled({ count }: { count: RotaDay | undefined }) {
  if (!count)
    return (
      <Text span size="xs" c="dimmed">
        No shifts
      </Text>
    );
  const { shifts, unfilled } = count;
  return (
    <Text span size="xs" c={unfilled > 0 ? 'amber' : 'green'}>
      {shifts - unfilled} of {shifts} filled
    </Text>
  );
}

export function WeekDays({ days, counts, chosen, onChoose }: Props) {
  const format = useFormat();
  return (
    <SimpleGrid cols={{ base: 2, xs: 4, md: 7 }} spacing="xs">
      {days.map(day => (
        <Button
          key={day}
          h={64}
          px={4}
          variant={day === chosen ? 'light' : 'default'}
          bd={day === chosen ? '2px solid blue' : undefined}
          aria-pressed={day === chosen}
          onClick={() => onChoose(day === chosen ? null : day)}
        >
          <Stack component="span" gap={6}>
            {format.date(day, 'short')}
            {counts && (
              <Filled count={counts.find(({ date }) => date === day)} />
            )}
          </Stack>
        </Button>
      ))}
    </SimpleGrid>
  );
}
