import { NativeSelect, type ComboboxItem } from '@mantine/core';

type Props = {
  label: string;
  /** The first choice, which leaves nothing out. */
  all: string;
  options: ComboboxItem[];
  onChoose: (value: string | undefined) => void;
};

export function Filter({ label, all, options, onChoose }: Props) {
  return (
    <NativeSelect
      aria-label={label}
      maw={240}
      data={[{ value: '', label: all }, ...options]}
      onChange={event => onChoose(event.target.value || undefined)}
    />
  );
}
