import { useEffect, useRef, useState } from 'react';

/** Makes a call for each item, shows how far it is, and stops when its dialog closes. */
export function useOneByOne() {
  const [percent, setPercent] = useState<number | null>(null);
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  async function forEach<Item>(
    items: Item[],
    call: (item: Item) => Promise<unknown>,
  ) {
    try {
      for (const [done, item] of items.entries()) {
        setPercent((100 * done) / items.length);
        await call(item);
        if (!isOpen.current) throw new Error('Cancelled.');
      }
    } finally {
      setPercent(null);
    }
  }

  return { percent, forEach };
}
