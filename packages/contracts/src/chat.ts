import { z } from 'zod';
import type { UserSummary } from './display';
import type { Media } from './media';

export const DELETED_USER_NAME = 'Deleted user';
export const UNNAMED_GROUP_TITLE = 'Group chat';

export const messageKindSchema = z.enum(['text', 'photo', 'video', 'file', 'sharedPost', 'sharedProject']);
export type MessageKind = z.infer<typeof messageKindSchema>;
export type SharedKind = 'sharedPost' | 'sharedProject';

export const groupPolicySchema = z.enum(['admins', 'all'], 'Choose admins only or everyone.');
export type GroupPolicy = z.infer<typeof groupPolicySchema>;

export const muteDurationSchema = z.enum(['hour', 'day', 'week', 'indefinite'], 'Choose how long to mute.');
export type MuteDuration = z.infer<typeof muteDurationSchema>;

/** The `mutedUntil` of a conversation that is muted until the user unmutes it. */
export const INDEFINITE_MUTE_END = '9999-12-31T00:00:00.000Z';

/** A shared post or project, as one viewer may see it. A post's `title` is its author's name. */
export type MessageReference =
  | { state: 'available'; title: string; subtitle: string; photoKey: string | null }
  | { state: 'restricted' | 'deleted' };

export type QuotedMessage = Pick<Message, 'id' | 'senderId' | 'senderName' | 'kind' | 'body' | 'deletedAt'>;

export type Message = {
  id: string;
  conversationId: string;
  sequence: number;
  /** Null after the sender deleted their account; `senderName` is then DELETED_USER_NAME. */
  senderId: string | null;
  senderName: string;
  clientId: string;
  kind: MessageKind;
  body: string | null;
  /** Null in a photo, video or file message whose attachment is no longer available. */
  mediaKey: string | null;
  media: Media | null;
  refId: string | null;
  reference: MessageReference | null;
  replyToId: string | null;
  /** Null for a viewer who cannot read the original. */
  replyTo: QuotedMessage | null;
  status: 'sent';
  createdAt: string;
  deletedAt: string | null;
};

export type Participant = UserSummary & {
  role: 'admin' | 'member';
  joinedAt: string;
  /** The participant reads the messages whose sequence is greater. */
  joinedSequence: number;
  lastReadMessageId: string | null;
  lastReadSequence: number;
  /** Across a block, `isConnected` is false and `lastActiveAt` is null. */
  isConnected: boolean;
  lastActiveAt: string | null;
};

export type Conversation = {
  id: string;
  kind: 'direct' | 'group';
  name: string | null;
  photoKey: string | null;
  addPolicy: GroupPolicy;
  editPolicy: GroupPolicy;
  /** The time of creation, until there is a message. */
  lastMessageAt: string;
  lastMessage: Message | null;
  unreadCount: number;
  /** Null when the conversation is not muted or the mute has ended. */
  mutedUntil: string | null;
  /** True for a direct conversation across a block or with a deleted user. */
  isReadOnly: boolean;
  /** Includes the caller. Absent from a group in the conversation list. */
  participants?: Participant[];
};

export type ConversationDetail = Conversation & { participants: Participant[] };

/** The rule that decides both whether the app shows a control and whether the server accepts its request. */
export function isAllowedByPolicy(policy: GroupPolicy, role: Participant['role']): boolean {
  return policy === 'all' || role === 'admin';
}

const KIND_LABELS: Record<MessageKind, string> = {
  text: 'Message',
  photo: 'Photo',
  video: 'Video',
  file: 'Document',
  sharedPost: 'Shared a post',
  sharedProject: 'Shared a project',
};

/** Returns the text that stands for a message in a list, a quote or a push. */
export function formatMessagePreview({ kind, body, deletedAt }: Pick<Message, 'kind' | 'body' | 'deletedAt'>): string {
  if (deletedAt) return 'Message deleted';
  return body || KIND_LABELS[kind];
}
