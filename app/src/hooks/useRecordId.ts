import { useState } from 'react';
import { v4 as uuid } from 'uuid';

/** The id that a form saves under at every try, so that none can double its record. */
export function useRecordId(existingId?: string): string {
  const [newId] = useState(() => uuid());
  return existingId ?? newId;
}
