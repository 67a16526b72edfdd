import { z } from 'zod';

const CONTROL_CHARACTER = /[\p{Cc}\u2028\u2029]/u;
const UNPAIRED_SURROGATE = /\p{Cs}/u;
const VISIBLE_CHARACTER = /[^\s\p{Cf}]/u;

// Arabic-Indic, Persian, Devanagari and Bengali, each from 0 to 9.
const LOCALIZED_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯';
const LOCALIZED_DIGIT = new RegExp(`[${LOCALIZED_DIGITS}]`, 'g');

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/**
 * Trimmed text that may span lines. Text without a visible character counts as empty.
 * PostgreSQL can store neither NUL nor an unpaired surrogate.
 */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('Fill in this field.')
    .trim()
    .overwrite((text) => (VISIBLE_CHARACTER.test(text) ? text : ''))
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `Use ${maxLength.toLocaleString('en-US')} characters or fewer.`,
    )
    .refine((text) => !text.includes('\0') && !UNPAIRED_SURROGATE.test(text), 'Remove the unreadable characters.');
}

/** Trimmed text of one line. */
export function createLineSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).refine(
    (text) => !CONTROL_CHARACTER.test(text),
    'Keep this on one line, without tabs.',
  );
}

/** An omitted value stays omitted, so an update keeps the stored text; null becomes the empty string. */
export function createOptionalTextSchema(schema: z.ZodString): z.ZodOptional<z.ZodType<string, string | null>> {
  return schema
    .nullable()
    .transform((text) => text ?? '')
    .optional();
}

/** An omitted value stays omitted, so an update keeps the stored value; blank text becomes null. */
export function createClearableSchema<Value>(schema: z.ZodType<Value>): z.ZodOptional<z.ZodType<Value | null>> {
  return z
    .preprocess((value) => (typeof value === 'string' && value.trim() === '' ? null : value), schema.nullable())
    .optional();
}

/** Removes the direction and zero-width marks that mail and contact apps add to copied text. */
export function removeInvisibleMarks(text: string): string {
  return text.replace(/\p{Cf}/gu, '').trim();
}

/** Maps full-width characters to ASCII and removes invisible marks, for addresses, handles and search terms. */
export function normalizePastedText(text: string): string {
  return removeInvisibleMarks(text.normalize('NFKC'));
}

/** Like `normalizePastedText`, and also maps the digits of localized number pads to ASCII. */
export function normalizeNumericText(text: string): string {
  return normalizePastedText(text).replace(LOCALIZED_DIGIT, (digit) => String(LOCALIZED_DIGITS.indexOf(digit) % 10));
}
