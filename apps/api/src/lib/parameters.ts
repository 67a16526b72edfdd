import { idSchema } from '@tiebeam/contracts';
import type { ZodType } from 'zod';
import { createNotFoundError } from './errors';

/** A malformed path parameter identifies no resource, so it gives 404 instead of 422. */
export function parsePathParameter<Value>(schema: ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw createNotFoundError();
  return result.data;
}

export function parseId(value: unknown): string {
  return parsePathParameter(idSchema, value);
}
