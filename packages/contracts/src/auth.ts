import { z } from 'zod';
import { LIMITS } from './limits';
import { normalizeNumericText, normalizePastedText } from './text';

const EMAIL_ERROR = 'Enter an e-mail address, like name@example.com.';
const CODE_ERROR = 'Enter the six-digit code from the e-mail.';

/** Mail and contact apps copy an address as "Name <address>" or as "mailto:address". */
function extractEmailAddress(text: string): string {
  return normalizePastedText(text)
    .replace(/^[^<@]*<([^<>]+)>$/, '$1')
    .replace(/^mailto:/i, '');
}

export const emailSchema = z
  .string(EMAIL_ERROR)
  .overwrite(extractEmailAddress)
  .max(LIMITS.addressLength, { error: EMAIL_ERROR, abort: true })
  .regex(z.regexes.html5Email, EMAIL_ERROR)
  .regex(/@.+\..{2,}$/, EMAIL_ERROR);

export const codeRequestSchema = z.object({ email: emailSchema.toLowerCase() });

export const signInCodeSchema = z
  .string(CODE_ERROR)
  .overwrite((code) => normalizeNumericText(code).replace(/[\s-]/g, ''))
  .regex(/^\d+$/, CODE_ERROR)
  .length(LIMITS.signInCodeLength, CODE_ERROR);

export const codeVerificationSchema = codeRequestSchema.extend({ code: signInCodeSchema });

export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export type SignInResult = { token: string; userId: string };
