import type { Activity, Page } from '@tiebeam/contracts';
import { insertActivities, listActivities, lockChapterRecipients } from '../db/activities';
import { enqueueJob } from '../db/jobs';
import type { Queryable } from '../db/pool';
import { buildPage, type PageQuery } from '../lib/pagination';

/** A Chapter post, file or event goes to every other active member of the Chapter. */
export type ActivityEvent = { actorId: string } & (
  | { kind: 'follow'; recipientId: string }
  | { kind: 'like'; recipientId: string; postId: string }
  | { kind: 'recommendation'; recipientId: string; recommendationId: string }
  | { kind: 'chapterInvitation'; recipientId: string; chapterId: string }
  | { kind: 'chapterPost'; chapterId: string; postId: string }
  | { kind: 'chapterFile'; chapterId: string; fileId: string }
  | { kind: 'chapterEvent'; chapterId: string; eventId: string }
  | { kind: 'contributorRequest' | 'contributorConfirmation'; recipientId: string; contributorId: string }
);

/** Adds the event to its recipients' activity and enqueues their pushes, in the transaction of `client`. */
export async function recordActivity(client: Queryable, event: ActivityEvent, now: Date): Promise<void> {
  const recipientIds =
    'recipientId' in event ? [event.recipientId] : await lockChapterRecipients(client, event.chapterId);
  const activities = await insertActivities(client, recipientIds, event, now);

  const activityIds = activities.filter((activity) => activity.hasPushToken).map((activity) => activity.id);
  if (activityIds.length > 0) await enqueueJob(client, 'pushActivities', { activityIds });
}

export async function getActivityPage(
  client: Queryable,
  userId: string,
  page: PageQuery<string>,
): Promise<Page<Activity>> {
  return buildPage(await listActivities(client, userId, page), page.limit, (activity) => activity.id);
}
