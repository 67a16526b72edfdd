import type { Conversation, ConversationDetail } from '@tiebeam/contracts';
import type { PageQuery } from '../lib/pagination';
import { buildReadOnlyCondition } from './chatVisibility';
import { buildViewerMessageColumns, COMMON_MESSAGE_COLUMNS } from './messageColumns';
import { getFirstRow, type Queryable } from './pool';
import { buildSubstringPattern, parseSearchTerms } from './searchTerms';
import { buildConnectedCondition } from './socketConnections';
import { buildUserSummaryColumns } from './userSummaries';
import { buildBlockCondition } from './visibility';

// In these statements $1 is the viewer's id, $2 is the current time and `own` is the viewer's `participants` row.

export type ConversationCursor = [lastMessageAt: string, id: string];

const OWN_CONVERSATIONS = `
  participants AS own JOIN conversations ON conversations.id = own.conversation_id AND own.user_id = $1`;

// A group enters a new member's list at the top.
const LAST_MESSAGE_AT = 'greatest(conversations.last_message_at, own.joined_at)';

const UNREAD_COUNT = `(
  SELECT count(*)::integer
  FROM messages
  WHERE messages.conversation_id = own.conversation_id AND messages.sender_id IS DISTINCT FROM own.user_id
    AND messages.sequence > own.last_read_sequence AND messages.sequence <= conversations.last_sequence
)`;

const LAST_MESSAGE = `(
  SELECT to_json(last_message)
  FROM (
    SELECT ${COMMON_MESSAGE_COLUMNS}, ${buildViewerMessageColumns('own.user_id')}
    FROM messages
    WHERE messages.conversation_id = conversations.id AND messages.sequence = conversations.last_sequence
      AND conversations.last_sequence > own.joined_sequence
  ) AS last_message
)`;

const IS_READ_ONLY = `(
  SELECT ${buildReadOnlyCondition('conversations.kind', 'members.ids')}
  FROM (SELECT array_agg(user_id) AS ids FROM participants WHERE conversation_id = conversations.id) AS members
)`;

const PARTICIPANTS = `(
  SELECT json_agg(participant ORDER BY "joinedAt", "userId"::bigint)
  FROM (
    SELECT ${buildUserSummaryColumns('profiles')}, member.role, format_timestamp(member.joined_at) AS "joinedAt",
      member.joined_sequence AS "joinedSequence", member.last_read_sequence AS "lastReadSequence",
      (
        SELECT messages.id::text
        FROM messages
        WHERE messages.conversation_id = member.conversation_id AND messages.sequence = member.last_read_sequence
          AND member.last_read_sequence > member.joined_sequence
      ) AS "lastReadMessageId",
      ${buildConnectedCondition('unblocked_user.id', '$2')} AS "isConnected",
      format_timestamp(unblocked_user.last_active_at) AS "lastActiveAt"
    FROM participants AS member
    JOIN profiles USING (user_id)
    LEFT JOIN users AS unblocked_user
      ON unblocked_user.id = member.user_id AND NOT ${buildBlockCondition('member.user_id', 'own.user_id')}
    WHERE member.conversation_id = conversations.id
  ) AS participant
)`;

const CONVERSATION_COLUMNS = `
  conversations.id, conversations.kind, conversations.name, conversations.photo_key AS "photoKey",
  conversations.add_policy AS "addPolicy", conversations.edit_policy AS "editPolicy",
  ${LAST_MESSAGE_AT} AS "lastMessageAt", ${LAST_MESSAGE} AS "lastMessage", ${UNREAD_COUNT} AS "unreadCount",
  CASE WHEN own.muted_until > $2 THEN own.muted_until END AS "mutedUntil", ${IS_READ_ONLY} AS "isReadOnly"`;

const FIND_CONVERSATION = `
  SELECT ${CONVERSATION_COLUMNS}, ${PARTICIPANTS} AS participants
  FROM ${OWN_CONVERSATIONS}
  WHERE conversations.id = $3`;

export async function findConversation(
  client: Queryable,
  conversationId: string,
  viewerId: string,
  now: Date,
): Promise<ConversationDetail | undefined> {
  const { rows } = await client.query<ConversationDetail>({
    name: 'findConversation',
    text: FIND_CONVERSATION,
    values: [viewerId, now, conversationId],
  });
  return rows[0];
}

// A conversation without a name is known by the names of its other participants.
const TITLE = `coalesce(conversations.name, (
  SELECT string_agg(display_name, ' ')
  FROM participants AS peer
  JOIN profiles USING (user_id)
  WHERE peer.conversation_id = conversations.id AND peer.user_id <> own.user_id
))`;

const LIST_CONVERSATIONS = `
  SELECT ${CONVERSATION_COLUMNS}, CASE WHEN conversations.kind = 'direct' THEN ${PARTICIPANTS} END AS participants
  FROM ${OWN_CONVERSATIONS}
  WHERE (conversations.last_sequence > 0 OR own.is_listed_when_empty)
    AND (cardinality($3::text[]) = 0 OR normalize_search_text(${TITLE}) LIKE ALL ($3))
    AND (${LAST_MESSAGE_AT}, conversations.id) < ($4, $5)
  ORDER BY "lastMessageAt" DESC, conversations.id DESC
  LIMIT $6`;

/** Returns the viewer's conversations whose title matches `query`, most recently active first. */
export async function listConversations(
  client: Queryable,
  viewerId: string,
  query: string,
  page: PageQuery<ConversationCursor>,
  now: Date,
): Promise<Conversation[]> {
  const patterns = (await parseSearchTerms(client, query)).map(buildSubstringPattern);
  const [lastMessageAt, id] = page.cursor ?? ['infinity', '0'];
  const { rows } = await client.query<Conversation>({
    name: 'listConversations',
    text: LIST_CONVERSATIONS,
    values: [viewerId, now, patterns, lastMessageAt, id, page.limit + 1],
  });
  return rows.map((row) => ({ ...row, participants: row.participants ?? undefined }));
}

export async function countUnreadMessages(client: Queryable, viewerId: string): Promise<number> {
  const { rows } = await client.query<{ count: number }>({
    name: 'countUnreadMessages',
    text: `SELECT coalesce(sum(${UNREAD_COUNT}), 0)::integer AS count
           FROM ${OWN_CONVERSATIONS}
           WHERE conversations.last_sequence > own.last_read_sequence`,
    values: [viewerId],
  });
  return getFirstRow(rows).count;
}
