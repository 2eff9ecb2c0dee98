import type { Call } from './call';

/** A value in a call, and the keys that lead to it. */
export type Field = { path: string[]; value: unknown };

function fieldsUnder(path: string[], holder: unknown): Field[] {
  if (typeof holder !== 'object' || holder === null) return [];
  return Object.entries(holder).flatMap(([key, value]: [string, unknown]) => [
    { path: [...path, key], value },
    ...fieldsUnder([...path, key], value),
  ]);
}

export function fieldsOf(call: Call): Field[] {
  const parts = ['params', 'query', 'body', 'csvRow', 'form'] as const;
  return parts.flatMap(part => fieldsUnder([part], call[part]));
}

function replaced(
  holder: unknown,
  [key, ...rest]: string[],
  value: unknown,
): unknown {
  if (key === undefined) return value;
  const copy = structuredClone(holder ?? {}) as Record<string, unknown>;
  copy[key] = replaced(copy[key], rest, value);
  return copy;
}

/** A copy of the call in which one field differs. */
export function withField(call: Call, { path, value }: Field): Call {
  return replaced(call, path, value) as Call;
}
