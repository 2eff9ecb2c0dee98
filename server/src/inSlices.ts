import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 5;

/** For a loop over thousands of items: other calls get a turn every few ms. */
export async function* inSlices<Item>(items: Iterable<Item>) {
  let sliceStart = performance.now();
  for (const item of items) {
    yield item;
    if (performance.now() - sliceStart < SLICE_MS) continue;
    await setImmediate();
    sliceStart = performance.now();
  }
}

export async function mapInSlices<Item, Result>(
  items: Item[],
  convert: (item: Item) => Result,
) {
  const results: Result[] = [];
  for await (const item of inSlices(items)) results.push(convert(item));
  return results;
}
