import type { Page, ReportInput, UserSummary } from '@tiebeam/contracts';
import type { ApiClient } from './client';

export async function fetchBlockedUserPage(api: ApiClient, cursor: string | null): Promise<Page<UserSummary>> {
  return (await api.get<Page<UserSummary>>('/blocks', { params: { cursor } })).data;
}

export async function createBlock(api: ApiClient, userId: string): Promise<void> {
  await api.put(`/blocks/${userId}`);
}

export async function deleteBlock(api: ApiClient, userId: string): Promise<void> {
  await api.delete(`/blocks/${userId}`);
}

export async function createReport(api: ApiClient, input: ReportInput): Promise<void> {
  await api.post('/reports', input);
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.delete('/me');
}
