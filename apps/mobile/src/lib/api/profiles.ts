import type { Account, OwnProfile, ProfileInput } from '@tiebeam/contracts';
import type { ApiClient } from './client';

export async function fetchAccount(api: ApiClient): Promise<Account> {
  return (await api.get<Account>('/me')).data;
}

export async function saveProfile(api: ApiClient, input: ProfileInput): Promise<OwnProfile> {
  return (await api.put<OwnProfile>('/me/profile', input)).data;
}
