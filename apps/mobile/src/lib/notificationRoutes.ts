import type { PushData } from '@tiebeam/contracts';
import type { StackParams } from '../types/navigation';

export type NotificationTarget = Pick<PushData, 'kind' | 'targetId'>;

type StackRoute = { [Name in keyof StackParams]: { name: Name; params: StackParams[Name] } }[keyof StackParams];

/** Returns the screen that a push or an activity opens. */
export function getNotificationRoute({ kind, targetId }: NotificationTarget): StackRoute {
  switch (kind) {
    case 'message':
      return { name: 'Chat', params: { conversationId: targetId } };
    case 'follow':
    case 'recommendation':
      return { name: 'Profile', params: { userId: targetId } };
    case 'like':
    case 'chapterPost':
      return { name: 'Post', params: { postId: targetId } };
    case 'chapterInvitation':
      return { name: 'Chapter', params: { chapterId: targetId } };
    case 'chapterFile':
      return { name: 'Chapter', params: { chapterId: targetId, tab: 'files' } };
    case 'chapterEvent':
      return { name: 'ChapterEvent', params: { eventId: targetId } };
    case 'contributorRequest':
      // The request is answered in the list.
      return { name: 'Activity', params: undefined };
    case 'contributorConfirmation':
      return { name: 'Project', params: { projectId: targetId } };
  }
}
