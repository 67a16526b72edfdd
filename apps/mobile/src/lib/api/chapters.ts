import {
  LIMITS,
  type Chapter,
  type ChapterFile,
  type ChapterFileInput,
  type ChapterInput,
  type ChapterMember,
  type ChapterRole,
  type ChapterSummary,
  type Page,
} from '@tiebeam/contracts';
import { RequestError } from '../errors';
import type { Cursor } from '../queryData';
import type { HttpClient } from './client';

export async function fetchChapterPage(api: HttpClient, cursor: Cursor): Promise<Page<ChapterSummary>> {
  return (await api.get<Page<ChapterSummary>>('/chapters', { params: { cursor } })).data;
}

export async function fetchChapter(api: HttpClient, chapterId: string): Promise<ChapterSummary> {
  return (await api.get<ChapterSummary>(`/chapters/${chapterId}`)).data;
}

export async function updateChapter(api: HttpClient, chapterId: string, input: ChapterInput): Promise<Chapter> {
  return (await api.put<Chapter>(`/chapters/${chapterId}`, input)).data;
}

export async function createChapter(api: HttpClient, input: ChapterInput): Promise<Chapter> {
  const { status, data: chapter } = await api.post<Chapter>('/chapters', input);
  // 200 means that an earlier attempt was stored and its response lost. The draft may have changed since.
  return status === 200 ? updateChapter(api, chapter.id, input) : chapter;
}

export async function deleteChapter(api: HttpClient, chapterId: string): Promise<void> {
  await api.delete(`/chapters/${chapterId}`);
}

export async function acceptInvitation(api: HttpClient, chapterId: string): Promise<Chapter> {
  return (await api.post<Chapter>(`/chapters/${chapterId}/accept`)).data;
}

/** Pages are large, so that the invitation screen can mark most existing members from the first one. */
export async function fetchMemberPage(
  api: HttpClient,
  chapterId: string,
  cursor: Cursor,
): Promise<Page<ChapterMember>> {
  const params = { cursor, limit: LIMITS.maxPageSize };
  return (await api.get<Page<ChapterMember>>(`/chapters/${chapterId}/members`, { params })).data;
}

/** Returns the person's membership state. An existing invitation or membership counts as success. */
export async function inviteMember(
  api: HttpClient,
  chapterId: string,
  handle: string,
): Promise<ChapterMember['state']> {
  try {
    return (await api.post<ChapterMember>(`/chapters/${chapterId}/members`, { handle })).data.state;
  } catch (error) {
    if (!(error instanceof RequestError && error.status === 409)) throw error;
    return error.code === 'already_member' ? 'active' : 'invited';
  }
}

export async function changeMemberRole(
  api: HttpClient,
  chapterId: string,
  userId: string,
  role: ChapterRole,
): Promise<void> {
  await api.patch(`/chapters/${chapterId}/members/${userId}`, { role });
}

export async function deleteMembership(api: HttpClient, chapterId: string, userId: string): Promise<void> {
  await api.delete(`/chapters/${chapterId}/members/${userId}`);
}

export async function fetchChapterFilePage(
  api: HttpClient,
  chapterId: string,
  cursor: Cursor,
): Promise<Page<ChapterFile>> {
  return (await api.get<Page<ChapterFile>>(`/chapters/${chapterId}/files`, { params: { cursor } })).data;
}

export async function createChapterFile(api: HttpClient, chapterId: string, input: ChapterFileInput): Promise<void> {
  await api.post(`/chapters/${chapterId}/files`, input);
}

export async function deleteChapterFile(api: HttpClient, fileId: string): Promise<void> {
  await api.delete(`/files/${fileId}`);
}
