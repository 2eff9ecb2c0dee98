import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'react-feather';

const PAUSE_MS = 200;

type Props = { label: string; onSearch: (words: string) => void };

export function SearchBox({ label, onSearch }: Props) {
  const searchSoon = useDebouncedCallback(onSearch, PAUSE_MS);
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<Search size={16} />}
      w={360}
      maw="100%"
      onChange={event => searchSoon(event.target.value.trim())}
    />
  );
}
