import { emittedMessageSchema } from '@rotalight/core/chat/schemas';
import { clockAheadBy } from '@rotalight/core/time/deviceTime';
import type { Caller, Context } from '../context';
import { sendMessage } from '../services/chat/sendMessage';
import { parseInput } from '../services/parseInput';
import { toSocketError } from './socketError';

function isCallback(value: unknown): value is (answer: unknown) => void {
  return typeof value === 'function';
}

async function send(context: Context, caller: Caller, payload: unknown) {
  const { deviceTime, ...message } = parseInput(emittedMessageSchema, payload);
  const clockAheadMs = clockAheadBy(deviceTime, context.clock.now());
  return sendMessage({ ...context, caller, clockAheadMs }, message);
}

/** Answers `message.send`. Never rejects, whatever arguments a client gives it. */
export async function receiveMessage(
  context: Context,
  caller: Caller,
  given: unknown[],
) {
  const answer = await send(context, caller, given[0]).catch((error: unknown) =>
    toSocketError(error, context.log),
  );
  given.find(isCallback)?.(answer);
}
