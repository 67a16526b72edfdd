import { LIMITS, type Page } from '@tiebeam/contracts';
import { z } from 'zod';
import { HttpError } from './errors';

const LIMIT_ERROR = `limit must be an integer from 1 to ${LIMITS.maxPageSize}.`;

const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce
    .number(LIMIT_ERROR)
    .int(LIMIT_ERROR)
    .min(1, LIMIT_ERROR)
    .max(LIMITS.maxPageSize, LIMIT_ERROR)
    .default(LIMITS.defaultPageSize),
});

/** `cursor` is the sort key of the last item of the previous page, or null for the first page. */
export type PageQuery<Cursor> = { cursor: Cursor | null; limit: number };

function decodeCursor<Cursor>(encodedCursor: string, cursorSchema: z.ZodType<Cursor>): Cursor {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(encodedCursor, 'base64url').toString()));
  } catch {
    const message = 'This list is out of date. Reload it.';
    throw new HttpError(422, 'invalid_cursor', message, { fields: { cursor: message } });
  }
}

export function parsePageQuery<Cursor>(query: unknown, cursorSchema: z.ZodType<Cursor>): PageQuery<Cursor> {
  const { cursor, limit } = pageQuerySchema.parse(query);
  return { cursor: cursor ? decodeCursor(cursor, cursorSchema) : null, limit };
}

/** `rows` comes from a query with `LIMIT limit + 1`; the extra row shows that a next page exists. */
export function buildPage<Item>(rows: Item[], limit: number, getCursor: (item: Item) => unknown): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getCursor(lastItem))).toString('base64url') };
}
