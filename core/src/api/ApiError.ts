import { z } from 'zod';

export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  agencies: z.array(z.object({ id: z.string(), name: z.string() })).optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

/** A call's failure, as the server throws it and as its clients catch it. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ApiErrorBody,
    cause?: unknown,
  ) {
    super(body.message, { cause });
  }
}

const NO_ANSWER = 0;

export function unreachable(cause?: unknown): ApiError {
  return new ApiError(
    NO_ANSWER,
    {
      code: 'unreachable',
      message: 'The server could not be reached.',
    },
    cause,
  );
}

/** Only our server can refuse a call. A proxy's error page is no answer. */
export function errorFromAnswer(status: number | undefined, answer: unknown) {
  const body = apiErrorSchema.safeParse(answer).data;
  if (status && body) return new ApiError(status, body);
  // Save that no retry gets a file past a proxy's limit on size.
  if (status === 413)
    return new ApiError(413, {
      code: 'too_large',
      message: 'This is too large.',
    });
  return unreachable();
}

export function hasCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.body.code === code;
}

/** The sign-in, and not the call itself, is what the server turned down. */
export function endsSignIn(error: unknown): error is ApiError {
  return hasCode(error, 'unauthorized') || hasCode(error, 'suspended');
}

/** The server understood the call and said no, so repeating it won't help. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status >= 400 &&
    error.status < 500 &&
    ![408, 429].includes(error.status) &&
    !endsSignIn(error)
  );
}
