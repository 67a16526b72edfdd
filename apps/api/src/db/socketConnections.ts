/** True when the user has the conversation on screen on a live socket. The arguments are SQL expressions. */
export function buildViewingCondition(userId: string, conversationId: string, now: string): string {
  return `EXISTS (
    SELECT
    FROM socket_connections
    WHERE socket_connections.user_id = ${userId} AND viewing_conversation_id = ${conversationId} AND expires_at > ${now}
  )`;
}
