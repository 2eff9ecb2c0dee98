import { randomUUID } from 'node:crypto';
import type { Block, NewBlock } from '@rotalight/core/availability/schemas';
import { recordFrom, type Client } from './client';

/** Unavailable all day, on the day of every test unless it says otherwise. */
export function aNewBlock(terms?: Partial<NewBlock>) {
  const fromDate = terms?.fromDate ?? '2027-03-01';
  return {
    id: randomUUID(),
    kind: 'unavailable',
    fromDate,
    toDate: fromDate,
    timeZone: 'Europe/London',
    ...terms,
  };
}

export function aBlock(worker: Client, terms?: Partial<NewBlock>) {
  return recordFrom<Block>(worker.post('/availability', aNewBlock(terms)));
}
