import { Button, SimpleGrid, Stack, Text } from '@mantine/core';
import type { RotaDay } from '@rotalight/core/shifts/rota';
import { useFormat } from '../../hooks/useAgency';

type Props = {
  days: string[];
  /** Only for the days that have shifts, once they are known. */
  counts: RotaDay[] | undefined;
  /** Null for the whole week. */
  chosen: string | null;
  onChoose: (day: string | null) => void;
};

function Filled({ counts }: { counts: RotaDay[] }) {
  const shifts = counts.reduce((sum, day) => sum + day.shifts, 0);
  const unfilled = counts.reduce((sum, day) => sum + day.unfilled, 0);
  return shifts === 0 ? (
    <Text span size="xs" c="dimmed">
      No shifts
    </Text>
  ) : (
    <Text
      span
      size="xs"
      c={unfilled > 0 ? 'amber' : 'green'}
      style={{ whiteSpace: 'normal' }}
    >
      {shifts - unfilled} of {shifts} filled
    </Text>
  );
}

export function WeekDays({ days, counts, chosen, onChoose }: Props) {
  const format = useFormat();
  return (
    <SimpleGrid cols={{ base: 2, xs: 4, lg: 8 }} spacing="xs">
      {[null, ...days].map(day => (
        <Button
          key={day}
          h={64}
          px={4}
          variant={day === chosen ? 'light' : 'default'}
          bd={day === chosen ? '2px solid blue' : undefined}
          aria-pressed={day === chosen}
          onClick={() => onChoose(day)}
        >
          <Stack component="span" gap={4}>
            {day ? format.date(day, 'short') : 'Whole week'}
            {counts && (
              <Filled
                counts={counts.filter(({ date }) => !day || date === day)}
              />
            )}
          </Stack>
        </Button>
      ))}
    </SimpleGrid>
  );
}
