import { ApiError } from '@rotalight/core/api/ApiError';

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
