import type { Page, ReportInput, UserSummary } from '@tiebeam/contracts';
import type { HttpClient } from './client';

export async function fetchBlockedUserPage(api: HttpClient, cursor: string | null): Promise<Page<UserSummary>> {
  return (await api.get<Page<UserSummary>>('/blocks', { params: { cursor } })).data;
}

export async function createBlock(api: HttpClient, userId: string): Promise<void> {
  await api.put(`/blocks/${userId}`);
}

export async function deleteBlock(api: HttpClient, userId: string): Promise<void> {
  await api.delete(`/blocks/${userId}`);
}

export async function createReport(api: HttpClient, input: ReportInput): Promise<void> {
  await api.post('/reports', input);
}

export async function deleteAccount(api: HttpClient): Promise<void> {
  await api.delete('/me');
}
