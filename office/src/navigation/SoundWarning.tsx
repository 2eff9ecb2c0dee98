import { Paper, Text } from '@mantine/core';
import { tones } from '@rotalight/core/look/colors';
import { useSyncExternalStore } from 'react';
import { VolumeX } from 'react-feather';
import { canSound, watchCanSound } from '../services/siren';

/** It floats, so that nothing moves under the click that dismisses it. */
export function SoundWarning() {
  const { ink, ground } = tones.amber;
  if (useSyncExternalStore(watchCanSound, canSound)) return null;
  return (
    <Paper
      role="status"
      pos="fixed"
      left={10}
      bottom={10}
      w={188}
      p="sm"
      bg={ground}
      c={ink}
      style={{ zIndex: 'var(--mantine-z-index-modal)', pointerEvents: 'none' }}
    >
      <VolumeX size={18} aria-hidden />
      <Text size="sm">
        This browser won’t sound alerts until you click on the page.
      </Text>
    </Paper>
  );
}
