import type { CallerContext } from '../../context';
import { deleteSession } from './queries';

export async function signOut({ db, live, caller }: CallerContext) {
  await deleteSession(db, caller.sessionId);
  live.session(caller.sessionId).disconnectSockets(true);
}
