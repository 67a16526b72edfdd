import { HttpError, createNotFoundError } from '../lib/errors';

/** Returns a 422 error whose `message` the app also shows beside the form field `fieldName`. */
export function createFieldError(code: string, fieldName: string, message: string): HttpError {
  return new HttpError(422, code, message, { fields: { [fieldName]: message } });
}

/** The caller may see the resource, but their role does not allow the action. */
export function createForbiddenError(message: string): HttpError {
  return new HttpError(403, 'forbidden', message);
}

/** A block in either direction prevents the write. `message` must not reveal who blocked whom. */
export function createBlockedError(message = 'This person is not available.'): HttpError {
  return new HttpError(403, 'blocked', message);
}

export function createProfileNotFoundError(): HttpError {
  return createNotFoundError('This profile is not available.');
}

/** The role change would leave a Chapter or a group without an admin. */
export function createLastAdminError(): HttpError {
  return new HttpError(409, 'last_admin', 'Make someone else an admin first.');
}
