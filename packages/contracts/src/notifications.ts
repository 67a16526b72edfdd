import { z } from 'zod';
import { idSchema } from './common';
import type { UserSummary } from './display';

/** The app creates this Android channel, and the server posts to it. */
export const ANDROID_CHANNEL_ID = 'default';

const switchSchema = z.boolean('Choose on or off.');

const categorySchema = z.enum(['messages', 'follows', 'recommendations', 'chapterActivity', 'likes']);
export type NotificationCategory = z.infer<typeof categorySchema>;

export type NotificationPrefs = { pushEnabled: boolean; categories: Record<NotificationCategory, boolean> };

/** An omitted switch keeps its value. */
export const notificationPrefsUpdateSchema = z.object({
  pushEnabled: switchSchema.optional(),
  categories: z.partialRecord(categorySchema, switchSchema).optional(),
});
export type NotificationPrefsUpdate = z.infer<typeof notificationPrefsUpdateSchema>;

export const pushTokenSchema = z.object({
  token: z.string('token is required.').regex(/^[!-~]{1,1024}$/, 'token must be 1 to 1,024 visible ASCII characters.'),
  platform: z.enum(['ios', 'android'], 'platform must be ios or android.'),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

/**
 * The data of a push. `targetId` identifies what a tap opens: the conversation, post, event, Chapter or project,
 * the follower, or the subject of a recommendation.
 */
export const pushDataSchema = z.object({
  kind: z.enum([
    'message',
    'follow',
    'like',
    'recommendation',
    'chapterInvitation',
    'chapterPost',
    'chapterFile',
    'chapterEvent',
    'contributorRequest',
    'contributorConfirmation',
  ]),
  targetId: idSchema,
  recipientId: idSchema,
});
export type PushData = z.infer<typeof pushDataSchema>;

export type ActivityKind = Exclude<PushData['kind'], 'message'>;

export type Activity = {
  id: string;
  kind: ActivityKind;
  /** As in PushData. */
  targetId: string;
  actor: UserSummary;
  /** The Chapter's name or the title of a project that the recipient may see, or empty. */
  subjectName: string;
  /** The start of a post or a recommendation, a file's name, an event's title or a contributor's role, or empty. */
  detail: string;
  photoKey: string | null;
  /** Set while a contributor request awaits the recipient's answer. */
  pendingContributorId: string | null;
  isRead: boolean;
  createdAt: string;
};

/** Without `lastActivityId`, every activity is marked as read. */
export const activityReadSchema = z.object({ lastActivityId: idSchema.optional() }).default({});

/** Returns the words that follow the actor's name, in the Activity list and in a push. */
export function formatActivityAction({ kind, subjectName }: Pick<Activity, 'kind' | 'subjectName'>): string {
  const actionsByKind: Record<ActivityKind, string> = {
    follow: 'started following you',
    like: 'liked your post',
    recommendation: 'recommended you',
    chapterInvitation: `invited you to ${subjectName}`,
    chapterPost: `posted in ${subjectName}`,
    chapterFile: `added a file to ${subjectName}`,
    chapterEvent: `scheduled an event in ${subjectName}`,
    contributorRequest: `asked to credit you on ${subjectName || 'a private project'}`,
    contributorConfirmation: `confirmed their role on ${subjectName}`,
  };
  return actionsByKind[kind];
}
