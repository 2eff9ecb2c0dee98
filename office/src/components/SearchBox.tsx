import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { Search } from 'react-feather';

const PAUSE_MS = 200;

export function SearchBox({
  label,
  onSearch,
}: {
  label: string;
  onSearch: (words: string) => void;
}) {
  const searchSoon = useDebouncedCallback(onSearch, PAUSE_MS);
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<Search size={16} />}
      maw={360}
      onChange={event => searchSoon(event.target.value.trim())}
    />
  );
}
