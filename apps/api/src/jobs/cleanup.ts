import { deleteExpiredMedia } from '../services/mediaCleanup';
import { deleteExpiredSessions } from '../services/sessions';
import { deleteExpiredSignInAttempts } from '../services/signIn';
import type { ServerContext } from '../types/context';
import type { JobPayloads } from '../types/jobs';

export async function deleteExpiredData(context: ServerContext): Promise<void> {
  await deleteExpiredSignInAttempts(context);
  await deleteExpiredSessions(context);
  await deleteExpiredMedia(context);
}

export async function deleteMediaObjects(
  { mediaStore }: ServerContext,
  { objectNames }: JobPayloads['deleteMediaObjects'],
): Promise<void> {
  for (const objectName of objectNames) {
    await mediaStore.deleteObject(objectName);
  }
}
