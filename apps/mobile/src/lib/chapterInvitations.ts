import { handleSchema, normalizePastedText } from '@tiebeam/contracts';
import { inviteMember } from './api/chapters';
import type { ApiClient } from './api/client';
import { getErrorMessage, isTransientError } from './errors';

export type InvitationFailure = { typedHandle: string; message: string };

/** Splits a list separated by spaces, commas, semicolons or line breaks, and drops repeats. */
export function splitHandleList(text: string): string[] {
  return [...new Set(normalizePastedText(text).match(/[^\s,;]+/g))];
}

/** Returns the refused handles. Rejects on a transient error, after which the same list can be sent again. */
export async function inviteHandles(
  api: ApiClient,
  chapterId: string,
  typedHandles: string[],
): Promise<InvitationFailure[]> {
  const failures: InvitationFailure[] = [];
  for (const typedHandle of typedHandles) {
    if (!handleSchema.safeParse(typedHandle).success) {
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
