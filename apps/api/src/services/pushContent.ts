import { formatActivityAction, formatMessagePreview, UNNAMED_GROUP_TITLE, type PushData } from '@tiebeam/contracts';
import {
  listActivityRecipients,
  listMessageRecipients,
  type ActivityRecipientRow,
  type MessageRecipientRow,
  type PushRecipient,
} from '../db/pushRecipients';
import type { ServerContext } from '../types/context';
import type { PushSource } from '../types/jobs';

// Keeps a payload under the 4 KB limit of APNs and FCM, even when every character needs a 6-byte JSON escape.
const MAX_BODY_LENGTH = 240;

/** A notification for one phone, before the delivery rules apply. `source` holds its one message or activity. */
export type Push = {
  source: PushSource;
  recipient: PushRecipient;
  title: string;
  body: string;
  data: PushData;
  isMuted: boolean;
  isViewing: boolean;
};

function truncateBody(body: string): string {
  const characters = Array.from(body);
  return characters.length > MAX_BODY_LENGTH ? `${characters.slice(0, MAX_BODY_LENGTH - 1).join('')}…` : body;
}

function buildMessagePush(row: MessageRecipientRow): Push {
  const isGroup = row.conversationKind === 'group';
  const preview = formatMessagePreview(row);
  return {
    source: { messageIds: [row.id] },
    recipient: row,
    title: isGroup ? (row.conversationName ?? UNNAMED_GROUP_TITLE) : row.senderName,
    body: truncateBody(isGroup ? `${row.senderName}: ${preview}` : preview),
    data: { kind: 'message', targetId: row.conversationId, recipientId: row.recipientId },
    isMuted: row.isMuted,
    isViewing: row.isViewing,
  };
}

function buildActivityPush(row: ActivityRecipientRow): Push {
  const action = formatActivityAction(row);
  const sentence = action.charAt(0).toUpperCase() + action.slice(1);
  return {
    source: { activityIds: [row.id] },
    recipient: row,
    title: row.actor.displayName,
    body: truncateBody(row.detail ? `${sentence}: ${row.detail}` : sentence),
    data: { kind: row.kind, targetId: row.targetId, recipientId: row.recipientId },
    isMuted: false,
    isViewing: false,
  };
}

export async function loadPushes({ pool, clock }: ServerContext, source: PushSource): Promise<Push[]> {
  if ('messageIds' in source) {
    return (await listMessageRecipients(pool, source.messageIds, clock.getDate())).map(buildMessagePush);
  }
  return (await listActivityRecipients(pool, source.activityIds)).map(buildActivityPush);
}
