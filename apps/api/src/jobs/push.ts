import { enqueueJob } from '../db/jobs';
import { deletePushToken } from '../db/pushTokens';
import { loadPushes, type Push } from '../services/pushContent';
import { isPushAllowed } from '../services/pushRules';
import type { ServerContext } from '../types/context';
import type { JobPayloads, PushSource } from '../types/jobs';

const SEND_CONCURRENCY = 25;
// One entry per retry.
const RETRY_DELAYS_SECONDS = [3, 15, 60, 300, 1500];

/** `retryCount` is 0 for the first attempt. */
async function deliverPush({ pool, pushSender, logger }: ServerContext, push: Push, retryCount: number): Promise<void> {
  if (!pushSender || !isPushAllowed(push)) return;
  const { pushToken, pushTokenId } = push.recipient;

  const result = await pushSender.send(pushToken, push.title, push.body, push.data);
  if (result === 'ok') return;
  if (result === 'invalidToken') {
    await deletePushToken(pool, pushTokenId);
    return;
  }

  const delaySeconds = RETRY_DELAYS_SECONDS[retryCount];
  if (delaySeconds === undefined) {
    logger.warn({ pushTokenId, retryCount }, 'Push was dropped after its last retry');
    return;
  }
  await enqueueJob(pool, 'retryPush', { source: push.source, pushTokenId, retryCount: retryCount + 1 }, delaySeconds);
}

/** A failed token gets a job of its own, so the other phones receive no duplicate. */
export async function deliverPushes(context: ServerContext, source: PushSource): Promise<void> {
  const pushes = await loadPushes(context, source);
  for (let startIndex = 0; startIndex < pushes.length; startIndex += SEND_CONCURRENCY) {
    const batch = pushes.slice(startIndex, startIndex + SEND_CONCURRENCY);
    await Promise.all(batch.map((push) => deliverPush(context, push, 0)));
  }
}

/** Loads the push again, so a mute, a deletion or a sign-out since the last attempt applies. */
export async function retryPush(
  context: ServerContext,
  { source, pushTokenId, retryCount }: JobPayloads['retryPush'],
): Promise<void> {
  const pushes = await loadPushes(context, source);
  const push = pushes.find(({ recipient }) => recipient.pushTokenId === pushTokenId);
  if (push) await deliverPush(context, push, retryCount);
}
