import type { FollowListKind, FollowStatus, Page, PeopleFilter, Person, SuggestedPerson } from '@tiebeam/contracts';
import type { Cursor } from '../queryData';
import type { HttpClient } from './client';

export async function searchPeople(api: HttpClient, filter: PeopleFilter, cursor: Cursor): Promise<Page<Person>> {
  return (await api.get<Page<Person>>('/profiles', { params: { ...filter, cursor } })).data;
}

export async function fetchSuggestionPage(
  api: HttpClient,
  profession: PeopleFilter['profession'],
  cursor: Cursor,
): Promise<Page<SuggestedPerson>> {
  return (await api.get<Page<SuggestedPerson>>('/profiles/suggested', { params: { profession, cursor } })).data;
}

export async function fetchFollowPage(
  api: HttpClient,
  userId: string,
  kind: FollowListKind,
  query: string,
  cursor: Cursor,
): Promise<Page<Person>> {
  return (await api.get<Page<Person>>(`/profiles/${userId}/${kind}`, { params: { query, cursor } })).data;
}

export async function fetchFollowStatus(api: HttpClient, userId: string): Promise<FollowStatus> {
  return (await api.get<FollowStatus>(`/follows/${userId}`)).data;
}

export async function saveFollowStatus(api: HttpClient, { userId, isFollowing }: FollowStatus): Promise<void> {
  await api.request({ url: `/follows/${userId}`, method: isFollowing ? 'PUT' : 'DELETE' });
}
