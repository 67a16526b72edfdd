import type { Activity, Conversation, Message, NotificationPrefs, PushToken } from '@tiebeam/contracts';
import { ACTIVITY_ACCESS_CONDITION, ACTIVITY_COLUMNS, ACTIVITY_JOINS } from './activities';
import { buildMessageAccessCondition } from './chatVisibility';
import { buildNotificationPrefsJson } from './notificationPrefs';
import type { Queryable } from './pool';
import { buildViewingCondition } from './socketConnections';
import { buildBlockCondition } from './visibility';

/** One phone of one user. */
export type PushRecipient = {
  recipientId: string;
  pushTokenId: string;
  pushToken: PushToken;
  prefs: NotificationPrefs;
};

export type MessageRecipientRow = PushRecipient &
  Pick<Message, 'id' | 'conversationId' | 'senderName' | 'kind' | 'body' | 'deletedAt'> & {
    conversationKind: Conversation['kind'];
    conversationName: string | null;
    isMuted: boolean;
    isViewing: boolean;
  };

export type ActivityRecipientRow = PushRecipient & Activity;

const RECIPIENT_COLUMNS = `
  push_tokens.user_id AS "recipientId", push_tokens.id AS "pushTokenId",
  json_build_object('token', push_tokens.token, 'platform', push_tokens.platform) AS "pushToken",
  ${buildNotificationPrefsJson('push_tokens.user_id')} AS prefs`;

/** Returns a row for each message and each phone of the other participants who may read it and have not yet. */
export async function listMessageRecipients(
  client: Queryable,
  messageIds: string[],
  now: Date,
): Promise<MessageRecipientRow[]> {
  const { rows } = await client.query<MessageRecipientRow>({
    name: 'listMessagePushRecipients',
    text: `SELECT ${RECIPIENT_COLUMNS},
             messages.id, messages.conversation_id AS "conversationId", messages.kind, messages.body,
             messages.deleted_at AS "deletedAt", sender.display_name AS "senderName",
             conversations.kind AS "conversationKind", conversations.name AS "conversationName",
             (participants.muted_until > $2) IS TRUE AS "isMuted",
             ${buildViewingCondition('participants.user_id', 'messages.conversation_id', '$2')} AS "isViewing"
           FROM messages
           JOIN profiles AS sender ON sender.user_id = messages.sender_id
           JOIN conversations ON conversations.id = messages.conversation_id
           JOIN participants ON participants.conversation_id = messages.conversation_id
           JOIN push_tokens ON push_tokens.user_id = participants.user_id
           WHERE messages.id = ANY ($1) AND messages.deleted_at IS NULL
             AND participants.user_id <> messages.sender_id
             AND participants.last_read_sequence < messages.sequence
             AND ${buildMessageAccessCondition('messages', 'participants.user_id')}
             AND NOT (SELECT ${buildBlockCondition('messages.sender_id', 'participants.user_id')})
           ORDER BY messages.id`,
    values: [messageIds, now],
  });
  return rows;
}

/** Returns a row for each activity that its recipient may still see and each of that recipient's phones. */
export async function listActivityRecipients(
  client: Queryable,
  activityIds: string[],
): Promise<ActivityRecipientRow[]> {
  const { rows } = await client.query<ActivityRecipientRow>({
    name: 'listActivityPushRecipients',
    text: `SELECT ${RECIPIENT_COLUMNS}, ${ACTIVITY_COLUMNS}
           FROM activities ${ACTIVITY_JOINS}
           JOIN push_tokens ON push_tokens.user_id = activities.recipient_id
           WHERE activities.id = ANY ($1) AND ${ACTIVITY_ACCESS_CONDITION}`,
    values: [activityIds],
  });
  return rows;
}
