import type { CodeVerification, SignInResult } from '@tiebeam/contracts';
import type { ApiClient } from './client';

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.post('/auth/request', { email });
}

export async function verifySignInCode(api: ApiClient, verification: CodeVerification): Promise<SignInResult> {
  return (await api.post<SignInResult>('/auth/verify', verification)).data;
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.delete('/auth/session');
}
