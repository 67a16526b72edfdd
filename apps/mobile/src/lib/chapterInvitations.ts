import { chapterInvitationInputSchema, normalizePastedText } from '@tiebeam/contracts';
import { inviteMember } from './api/chapters';
import type { HttpClient } from './api/client';
import { getErrorMessage, isTransientError } from './errors';

export type InvitationFailure = { typedHandle: string; message: string };

/** Keeps a name such as "Ana Silva" whole, because the handles "ana" and "silva" may belong to unrelated users. */
function splitEntry(entry: string): string[] {
  const tokens = entry.match(/\S+/g) ?? [];
  return tokens.every((token) => /[@_/]/.test(token)) ? tokens : [tokens.join(' ')];
}

/** Splits a typed or pasted list of handles, and drops repeats. */
export function splitHandleList(text: string): string[] {
  const entries = normalizePastedText(text).split(/[,;\t\r\n]/);
  return [...new Set(entries.flatMap(splitEntry))];
}

/** Returns the refused handles. Rejects on a transient error, after which the same list can be sent again. */
export async function inviteHandles(
  api: HttpClient,
  chapterId: string,
  typedHandles: string[],
): Promise<InvitationFailure[]> {
  const failures: InvitationFailure[] = [];
  for (const typedHandle of typedHandles) {
    if (!chapterInvitationInputSchema.safeParse({ handle: typedHandle }).success) {
      failures.push({ typedHandle, message: 'That is not a username.' });
      continue;
    }
    try {
      await inviteMember(api, chapterId, typedHandle);
    } catch (error) {
      if (isTransientError(error)) throw error;
      failures.push({ typedHandle, message: getErrorMessage(error) });
    }
  }
  return failures;
}
