import { z } from 'zod';
import { LIMITS } from './limits';
import { createClearableSchema, createTextSchema, normalizeNumericText, normalizePastedText } from './text';

/** A positive integer of at most 18 digits, which always fits PostgreSQL's bigint. */
export const idSchema = z.string('Choose an item.').regex(/^[1-9]\d{0,17}$/, 'That item does not exist.');

/** The client's optional idempotency key for a create request. Null counts as omitted. */
export const clientIdSchema = z
  .guid('clientId must be a UUID.')
  .toLowerCase()
  .nullable()
  .transform((clientId) => clientId ?? undefined)
  .optional();

/** The text of a search field. */
export const searchQuerySchema = createTextSchema(LIMITS.nameLength).overwrite(normalizePastedText);

/** The body that changes a role in a Chapter or a group. */
export const roleInputSchema = z.object({ role: z.enum(['admin', 'member'], 'role must be admin or member.') });

function getMaxYear(): number {
  return new Date().getFullYear() + LIMITS.futureYearCount;
}

function formatYearError(): string {
  return `Enter ${LIMITS.minYear} to ${getMaxYear()}`;
}

/** Accepts a number, or the digits as typed into a form. */
export const optionalYearSchema = createClearableSchema(
  z.preprocess(
    (value) => (typeof value === 'string' ? Number(normalizeNumericText(value)) : value),
    z
      .int({ error: formatYearError })
      .refine((year) => year >= LIMITS.minYear && year <= getMaxYear(), { error: formatYearError }),
  ),
);

export type Page<Item> = { items: Item[]; nextCursor: string | null };

/** Maps a field path, such as `title` or `credentials[0].name`, to its message. */
export type FieldErrors = Record<string, string>;

export type ErrorResponse = { error: { code: string; message: string; fields?: FieldErrors } };

/** Returns the first message of each invalid field. */
export function collectFieldErrors(error: z.ZodError): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const issue of error.issues) {
    if (issue.path.length > 0) fieldErrors[z.core.toDotPath(issue.path)] ??= issue.message;
  }
  return fieldErrors;
}
