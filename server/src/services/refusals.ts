import { ApiError } from '@rotalight/core/api/ApiError';
import { isLabelKey } from '@rotalight/core/labels/defaults';
import { resolveLabels } from '@rotalight/core/labels/resolve';
import type { z } from 'zod';

const english = resolveLabels({});

export function unauthorized(): ApiError {
  return new ApiError(401, { code: 'unauthorized', message: 'Sign in first.' });
}

export function suspended(): ApiError {
  const message = 'This account is suspended.';
  return new ApiError(403, { code: 'suspended', message });
}

/** Also for somebody else's record, so that nobody learns that it exists. */
export function notFound(thing: string): ApiError {
  const message = `There is no such ${thing}.`;
  return new ApiError(404, { code: 'not_found', message });
}

export async function orNotFound<Found>(
  thing: string,
  lookup: Promise<Found | null>,
): Promise<Found> {
  const found = await lookup;
  if (found === null) throw notFound(thing);
  return found;
}

export function conflict(code: string, message: string): ApiError {
  return new ApiError(409, { code, message });
}

/** A client's id for a new record already belongs to a different one. */
export function idTaken(): ApiError {
  return conflict('id_taken', 'This id belongs to another record.');
}

export function brokenRule(code: string, message: string): ApiError {
  return new ApiError(422, { code, message });
}

export function invalidFields(fields: Record<string, string>): ApiError {
  const message = Object.entries(fields)
    .map(([name, problem]) => `${name}: ${problem}`)
    .join('\n');
  return new ApiError(422, { code: 'invalid', message, fields });
}

/** Plain words for a number's problem, where its schema gives none. */
const wordNumberProblem: z.core.$ZodErrorMap = issue => {
  if (
    issue.code === 'too_small' &&
    issue.origin === 'number' &&
    issue.inclusive
  )
    return `Enter ${issue.minimum} or more.`;
  if (issue.code === 'too_big' && issue.origin === 'number' && issue.inclusive)
    return `Enter ${issue.maximum} at most.`;
  if (issue.code === 'invalid_type' && issue.expected === 'number')
    return 'Enter a number.';
  return undefined;
};

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown) {
  const result = schema.safeParse(input, { error: wordNumberProblem });
  if (result.success) return result.data;

  const fields = new Map<string, string>();
  for (const { path, message } of result.error.issues) {
    const name = path.join('.') || 'body';
    if (fields.has(name)) continue;
    fields.set(name, isLabelKey(message) ? english[message] : message);
  }
  throw invalidFields(Object.fromEntries(fields));
}
