import { useEffect, useState } from 'react';

const POLL_MS = 1000;

/** A list from one of the dev routes, kept fresh. */
export function usePolled<Item>(path: string): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    async function poll() {
      const response = await fetch(path);
      setItems((await response.json()) as Item[]);
    }
    const timer = setInterval(() => void poll(), POLL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return items;
}
