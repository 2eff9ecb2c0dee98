import type { Db } from '../../database/database';
import { notFound } from '../refusals';
import { hasEverHeld } from './queries';

export async function requireEverHeld(db: Db, userId: string, shiftId: string) {
  if (!(await hasEverHeld(db, userId, shiftId))) throw notFound('shift');
}
