import { collectFieldErrors, type FieldErrors } from '@tiebeam/contracts';
import { ZodError } from 'zod';

type HttpErrorDetails = { fields?: FieldErrors; retryAfterSeconds?: number; cause?: unknown };

/** The app shows `message` to the user. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: HttpErrorDetails = {},
  ) {
    super(message, { cause: details.cause });
  }
}

export function createNotFoundError(message = 'This is no longer available.'): HttpError {
  return new HttpError(404, 'not_found', message);
}

export function createRateLimitError(retryAfterSeconds?: number): HttpError {
  return new HttpError(429, 'rate_limited', 'Try again shortly', { retryAfterSeconds });
}

export function createUnavailableError(cause: unknown): HttpError {
  return new HttpError(503, 'unavailable', 'Tiebeam is unavailable right now. Try again in a moment.', { cause });
}

const NETWORK_OUTAGE_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|E\w+UNREACH|ENOTFOUND|EAI_AGAIN)$/;
const DISK_OUTAGE_CODE = /^(ENOSPC|EDQUOT|EFBIG|EROFS|EIO|EMFILE|ENFILE)$/;
// The SQLSTATE classes 08 (connection exception), 53 (insufficient resources), 57 (operator intervention, which
// includes statement timeouts) and 58 (system error), and 25006 (read-only, as during a failover).
const DATABASE_OUTAGE_CODE = /^((08|53|57|58)\w{3}|25006)$/;
const OUTAGE_CODES = [NETWORK_OUTAGE_CODE, DISK_OUTAGE_CODE, DATABASE_OUTAGE_CODE];
// pg gives these errors no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when|Query read timeout|Client has encountered)/;

const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';

/** Maps any thrown value to the error that the client receives. */
export function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) {
    const fields = collectFieldErrors(error);
    return new HttpError(422, 'invalid_input', Object.values(fields)[0] ?? 'Check what you entered.', { fields });
  }

  // Express and its body parser set `status` on errors that the request caused.
  const { status, code, message } = error as { status?: number; code?: string; message?: string };
  if (status === 413) return new HttpError(413, 'too_large', 'That is too much to send at once.');
  if (status && status < 500) return new HttpError(400, 'malformed_request', 'The request could not be read.');
  // The write raced with the deletion of the row that it references.
  if (code === FOREIGN_KEY_VIOLATION) return createNotFoundError();
  if (code === DEADLOCK_DETECTED) return createUnavailableError(error);
  if (OUTAGE_CODES.some((pattern) => pattern.test(code ?? ''))) return createUnavailableError(error);
  if (OUTAGE_MESSAGE.test(message ?? '')) return createUnavailableError(error);
  return new HttpError(500, 'internal_error', 'Something went wrong. Try again.', { cause: error });
}
