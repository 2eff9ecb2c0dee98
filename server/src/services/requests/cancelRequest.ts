import type { CallerContext } from '../../context';
import { conflict, notFound } from '../refusals';
import { editShift, reopened, saveShift } from '../shifts/editShift';
import { closeRequest, selectRequest } from './queries';

export async function cancelRequest(context: CallerContext, requestId: string) {
  const { db, caller } = context;
  const request = await selectRequest(db, caller.agencyId, requestId);
  if (request?.userId !== caller.userId) throw notFound('request');
  if (request.status === 'withdrawn') return request;

  return editShift(context, request.shiftId, async (tx, shift) => {
    const withdrawn = await closeRequest(tx, requestId, 'withdrawn');
    if (!withdrawn) {
      throw conflict('request_closed', 'The agency has already decided this.');
    }
    if (request.kind === 'take') await saveShift(tx, shift, reopened);
    return withdrawn;
  });
}
