import type {
  Conversation,
  ConversationDetail,
  ConversationInput,
  GroupUpdate,
  Message,
  MuteDuration,
  Page,
} from '@tiebeam/contracts';
import type { Cursor } from '../queryData';
import type { ApiClient } from './client';

// FlashList asks for an older page again only after leaving the top, so a page must exceed a screen.
const MESSAGE_PAGE_SIZE = 40;

export async function fetchConversationPage(
  api: ApiClient,
  query: string,
  cursor: Cursor,
): Promise<Page<Conversation>> {
  return (await api.get<Page<Conversation>>('/conversations', { params: { query: query || undefined, cursor } })).data;
}

export async function fetchUnreadMessageCount(api: ApiClient): Promise<number> {
  return (await api.get<{ unreadCount: number }>('/conversations/unread-count')).data.unreadCount;
}

export async function fetchConversation(api: ApiClient, conversationId: string): Promise<ConversationDetail> {
  return (await api.get<ConversationDetail>(`/conversations/${conversationId}`)).data;
}

export async function createConversation(api: ApiClient, input: ConversationInput): Promise<ConversationDetail> {
  return (await api.post<ConversationDetail>('/conversations', input)).data;
}

export async function updateGroup(
  api: ApiClient,
  conversationId: string,
  update: GroupUpdate,
): Promise<ConversationDetail> {
  return (await api.patch<ConversationDetail>(`/conversations/${conversationId}`, update)).data;
}

export async function addParticipants(
  api: ApiClient,
  conversationId: string,
  userIds: string[],
): Promise<ConversationDetail> {
  return (await api.post<ConversationDetail>(`/conversations/${conversationId}/participants`, { userIds })).data;
}

export async function promoteParticipant(
  api: ApiClient,
  conversationId: string,
  userId: string,
): Promise<ConversationDetail> {
  const path = `/conversations/${conversationId}/participants/${userId}`;
  return (await api.patch<ConversationDetail>(path, { role: 'admin' })).data;
}

export async function removeParticipant(api: ApiClient, conversationId: string, userId: string): Promise<void> {
  await api.delete(`/conversations/${conversationId}/participants/${userId}`);
}

export async function muteConversation(
  api: ApiClient,
  conversationId: string,
  duration: MuteDuration,
): Promise<ConversationDetail> {
  return (await api.put<ConversationDetail>(`/conversations/${conversationId}/mute`, { duration })).data;
}

export async function unmuteConversation(api: ApiClient, conversationId: string): Promise<void> {
  await api.delete(`/conversations/${conversationId}/mute`);
}

export async function fetchMessagePage(api: ApiClient, conversationId: string, cursor: Cursor): Promise<Page<Message>> {
  const params = { cursor, limit: MESSAGE_PAGE_SIZE };
  return (await api.get<Page<Message>>(`/conversations/${conversationId}/messages`, { params })).data;
}

export async function deleteMessage(api: ApiClient, messageId: string): Promise<void> {
  await api.delete(`/messages/${messageId}`);
}
