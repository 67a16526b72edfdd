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
import type { HttpClient } from './client';

// FlashList asks for an older page again only after leaving the top, so a page must exceed a screen.
export const MESSAGE_PAGE_SIZE = 40;

export async function fetchConversationPage(
  api: HttpClient,
  query: string,
  cursor: Cursor,
): Promise<Page<Conversation>> {
  return (await api.get<Page<Conversation>>('/conversations', { params: { query: query || undefined, cursor } })).data;
}

export async function fetchUnreadMessageCount(api: HttpClient): Promise<number> {
  return (await api.get<{ unreadCount: number }>('/conversations/unread-count')).data.unreadCount;
}

export async function fetchConversation(api: HttpClient, conversationId: string): Promise<ConversationDetail> {
  return (await api.get<ConversationDetail>(`/conversations/${conversationId}`)).data;
}

export async function createConversation(api: HttpClient, input: ConversationInput): Promise<ConversationDetail> {
  return (await api.post<ConversationDetail>('/conversations', input)).data;
}

export async function updateGroup(
  api: HttpClient,
  conversationId: string,
  update: GroupUpdate,
): Promise<ConversationDetail> {
  return (await api.patch<ConversationDetail>(`/conversations/${conversationId}`, update)).data;
}

export async function addParticipants(
  api: HttpClient,
  conversationId: string,
  userIds: string[],
): Promise<ConversationDetail> {
  return (await api.post<ConversationDetail>(`/conversations/${conversationId}/participants`, { userIds })).data;
}

export async function promoteParticipant(
  api: HttpClient,
  conversationId: string,
  userId: string,
): Promise<ConversationDetail> {
  const path = `/conversations/${conversationId}/participants/${userId}`;
  return (await api.patch<ConversationDetail>(path, { role: 'admin' })).data;
}

export async function removeParticipant(api: HttpClient, conversationId: string, userId: string): Promise<void> {
  await api.delete(`/conversations/${conversationId}/participants/${userId}`);
}

export async function muteConversation(
  api: HttpClient,
  conversationId: string,
  duration: MuteDuration,
): Promise<ConversationDetail> {
  return (await api.put<ConversationDetail>(`/conversations/${conversationId}/mute`, { duration })).data;
}

export async function unmuteConversation(api: HttpClient, conversationId: string): Promise<void> {
  await api.delete(`/conversations/${conversationId}/mute`);
}

export async function fetchMessagePage(
  api: HttpClient,
  conversationId: string,
  cursor: Cursor,
): Promise<Page<Message>> {
  const params = { cursor, limit: MESSAGE_PAGE_SIZE };
  return (await api.get<Page<Message>>(`/conversations/${conversationId}/messages`, { params })).data;
}

export async function deleteMessage(api: HttpClient, messageId: string): Promise<void> {
  await api.delete(`/messages/${messageId}`);
}
