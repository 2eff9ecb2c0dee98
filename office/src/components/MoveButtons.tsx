import { ActionIcon } from '@mantine/core';
import { ArrowDown, ArrowUp } from 'react-feather';

const directions = [
  { step: -1, word: 'up', Icon: ArrowUp },
  { step: 1, word: 'down', Icon: ArrowDown },
];

type Props = {
  name: string;
  index: number;
  count: number;
  onMove: (move: { from: number; to: number }) => void;
};

/** Moves one entry of a list up or down. */
export function MoveButtons({ name, index, count, onMove }: Props) {
  return directions.map(({ step, word, Icon }) => {
    const to = index + step;
    const isAtEnd = to < 0 || to >= count;
    return (
      <ActionIcon
        key={word}
        variant="light"
        aria-label={`Move ${name} ${word}`}
        // A button that is really disabled would drop the keyboard's focus.
        aria-disabled={isAtEnd}
        data-disabled={isAtEnd}
        onClick={isAtEnd ? undefined : () => onMove({ from: index, to })}
      >
        <Icon size={16} />
      </ActionIcon>
    );
  });
}
