import { ApiError } from '@rotalight/core/api/ApiError';
import { isLabelKey, type LabelKey } from '@rotalight/core/labels/defaults';

/** A failure on the phone that the worker can mend, worded by its label. */
export class Problem extends Error {
  constructor(
    readonly label: LabelKey,
    cause?: unknown,
  ) {
    super(label, { cause });
  }
}

/** For `catch`, around a write to the phone's disk. */
export function blameFullStorage(cause: unknown): never {
  throw new Problem('error.storage_full', cause);
}

export function labelOfCode(code: string): LabelKey {
  const key = `error.${code}`;
  return isLabelKey(key) ? key : 'error.unknown';
}

export function labelOfError(error: unknown): LabelKey {
  if (error instanceof Problem) return error.label;
  return error instanceof ApiError
    ? labelOfCode(error.body.code)
    : 'error.unknown';
}

/** A fault in the app, which the crash reporter should hear of. */
export function isBug(error: unknown): boolean {
  return !(error instanceof Problem || error instanceof ApiError);
}
