import type { Contribution, ContributorInput, Page } from '@tiebeam/contracts';
import type { Cursor } from '../queryData';
import type { HttpClient } from './client';

// The list shares the profile with other sections, so it starts short.
const CONTRIBUTION_PAGE_SIZE = 5;

export async function fetchContributionPage(
  api: HttpClient,
  userId: string,
  cursor: Cursor,
): Promise<Page<Contribution>> {
  const params = { cursor, limit: CONTRIBUTION_PAGE_SIZE };
  return (await api.get<Page<Contribution>>(`/profiles/${userId}/contributions`, { params })).data;
}

export async function addContributor(api: HttpClient, projectId: string, input: ContributorInput): Promise<void> {
  await api.post(`/projects/${projectId}/contributors`, input);
}

export async function confirmContributor(api: HttpClient, contributorId: string): Promise<void> {
  await api.post(`/contributors/${contributorId}/confirm`);
}

export async function removeContributor(api: HttpClient, contributorId: string): Promise<void> {
  await api.delete(`/contributors/${contributorId}`);
}
