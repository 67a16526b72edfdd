import type { Account, OwnProfile, Profile, ProfileInput, RestrictedProfile } from '@tiebeam/contracts';
import type { HttpClient } from './client';

export async function fetchAccount(api: HttpClient): Promise<Account> {
  return (await api.get<Account>('/me')).data;
}

export async function saveProfile(api: HttpClient, input: ProfileInput): Promise<OwnProfile> {
  return (await api.put<OwnProfile>('/me/profile', input)).data;
}

export async function fetchProfile(api: HttpClient, userId: string): Promise<Profile | RestrictedProfile> {
  return (await api.get<Profile | RestrictedProfile>(`/profiles/${userId}`)).data;
}

export async function fetchHandleOwnerId(api: HttpClient, handle: string): Promise<string> {
  return (await api.get<{ userId: string }>(`/handles/${handle}`)).data.userId;
}
