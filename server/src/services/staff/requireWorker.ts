import type { CallerContext } from '../../context';
import { orNotFound } from '../refusals';
import { selectUser } from './queries';

export function requireWorker({ db, caller }: CallerContext, userId: string) {
  return orNotFound('worker', selectUser(db, caller.agencyId, userId));
}
