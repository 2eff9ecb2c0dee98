import { Stack, Text } from '@mantine/core';
import { colors } from '@rotalight/core/look/colors';
import { Inbox, type Icon } from 'react-feather';

type Props = { icon?: Icon; children: string };

export function Empty({ icon: Picture = Inbox, children }: Props) {
  return (
    <Stack align="center" gap="sm" p="xl" m="auto">
      <Picture
        size={48}
        strokeWidth={1.25}
        color={colors.primary}
        aria-hidden
      />
      <Text c="dimmed" ta="center">
        {children}
      </Text>
    </Stack>
  );
}
