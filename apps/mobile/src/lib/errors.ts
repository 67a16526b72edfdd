import type { ErrorResponse, FieldErrors } from '@tiebeam/contracts';

export const OFFLINE_MESSAGE = "You're offline";
const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** A failed API call. `message` is shown to the user; `status` is null when no response arrived. */
export class RequestError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
    readonly fields: FieldErrors = {},
  ) {
    super(message);
  }
}

export function createOfflineError(): RequestError {
  return new RequestError(null, 'offline', OFFLINE_MESSAGE);
}

/** `body` lacks the API's error object when a proxy sent the response. */
export function createResponseError(status: number, body: unknown): RequestError {
  const error = (body as Partial<ErrorResponse> | null)?.error;
  return new RequestError(status, error?.code ?? 'unknown', error?.message ?? UNEXPECTED_ERROR_MESSAGE, error?.fields);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}

/** True when the same request can succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof RequestError && (error.status === null || error.status === 429 || error.status >= 500);
}

/** True when the resource was deleted or the user may no longer see it. */
export function isAccessError(error: unknown): boolean {
  return error instanceof RequestError && (error.status === 403 || error.status === 404);
}
