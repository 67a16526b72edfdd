import type { Account, OwnProfile, Profile, ProfileInput, RestrictedProfile } from '@tiebeam/contracts';
import type { ApiClient } from './client';

export async function fetchAccount(api: ApiClient): Promise<Account> {
  return (await api.get<Account>('/me')).data;
}

export async function saveProfile(api: ApiClient, input: ProfileInput): Promise<OwnProfile> {
  return (await api.put<OwnProfile>('/me/profile', input)).data;
}

export async function fetchProfile(api: ApiClient, userId: string): Promise<Profile | RestrictedProfile> {
  return (await api.get<Profile | RestrictedProfile>(`/profiles/${userId}`)).data;
}

export async function fetchHandleOwnerId(api: ApiClient, handle: string): Promise<string> {
  return (await api.get<{ userId: string }>(`/handles/${handle}`)).data.userId;
}
