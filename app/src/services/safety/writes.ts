import { isRefusal } from '@rotalight/core/api/ApiError';
import type { QueuedWrite } from '@rotalight/core/api/fields';
import type {
  FreshPosition,
  HelpCall,
  OkAnswer,
  WelfareCheck,
} from '@rotalight/core/safety/schemas';
import type { Sender, WriteKind } from '../outbox/WriteKind';
import { storeCheck } from './welfareCache';

type ForCheck = { checkId: string; shiftId?: string };

function postingTo(action: 'respond' | 'position') {
  return async (
    { api, queryClient }: Sender,
    { checkId, ...body }: ForCheck,
  ) => {
    const path = `/welfare/${checkId}/${action}`;
    storeCheck(queryClient, await api.post<WelfareCheck>(path, body));
  };
}

const respond = postingTo('respond');

const welfareOk: WriteKind<OkAnswer & ForCheck> = {
  lane: 'safety',
  label: 'welfareCheck',
  send: respond,
};

const help: WriteKind<HelpCall & QueuedWrite & ForCheck> = {
  lane: 'help',
  label: 'help.action',
  // The outbox gives up on a refused write, and must never give up on this one.
  send: (sender, body) =>
    respond(sender, body).catch((cause: unknown) => {
      throw isRefusal(cause)
        ? new Error('A call for help was refused.', { cause })
        : cause;
    }),
};

const helpPosition: WriteKind<FreshPosition & ForCheck> = {
  lane: 'help',
  label: 'help.position',
  send: postingTo('position'),
};

export const safetyWrites = { welfareOk, help, helpPosition };
