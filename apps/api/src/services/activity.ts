import type { Queryable } from '../db/pool';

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
export async function recordActivity(_client: Queryable, _event: ActivityEvent, _now: Date): Promise<void> {
  // STUB(notifications)
}
