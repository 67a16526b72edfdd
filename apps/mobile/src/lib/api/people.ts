import type { FollowListKind, FollowStatus, Page, PeopleFilter, Person, SuggestedPerson } from '@tiebeam/contracts';
import type { Cursor } from '../queryData';
import type { ApiClient } from './client';

export async function searchPeople(api: ApiClient, filter: PeopleFilter, cursor: Cursor): Promise<Page<Person>> {
  return (await api.get<Page<Person>>('/profiles', { params: { ...filter, cursor } })).data;
}

export async function fetchSuggestionPage(
  api: ApiClient,
  profession: PeopleFilter['profession'],
  cursor: Cursor,
): Promise<Page<SuggestedPerson>> {
  return (await api.get<Page<SuggestedPerson>>('/profiles/suggested', { params: { profession, cursor } })).data;
}

export async function fetchFollowPage(
  api: ApiClient,
  userId: string,
  kind: FollowListKind,
  query: string,
  cursor: Cursor,
): Promise<Page<Person>> {
  return (await api.get<Page<Person>>(`/profiles/${userId}/${kind}`, { params: { query, cursor } })).data;
}

export async function fetchFollowStatus(api: ApiClient, userId: string): Promise<FollowStatus> {
  return (await api.get<FollowStatus>(`/follows/${userId}`)).data;
}

export async function saveFollowStatus(api: ApiClient, { userId, isFollowing }: FollowStatus): Promise<void> {
  await api.request({ url: `/follows/${userId}`, method: isFollowing ? 'PUT' : 'DELETE' });
}
