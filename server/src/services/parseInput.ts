import { isLabelKey } from '@rotalight/core/labels/defaults';
import { resolveLabels } from '@rotalight/core/labels/resolve';
import type { z } from 'zod';
import { invalidFields } from './refusals';

const english = resolveLabels({});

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
