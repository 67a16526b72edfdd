import type { CodeVerification, SignInResult } from '@tiebeam/contracts';
import type { HttpClient } from './client';

export async function requestSignInCode(api: HttpClient, email: string): Promise<void> {
  await api.post('/auth/request', { email });
}

export async function verifySignInCode(api: HttpClient, verification: CodeVerification): Promise<SignInResult> {
  return (await api.post<SignInResult>('/auth/verify', verification)).data;
}

export async function revokeSession(api: HttpClient): Promise<void> {
  await api.delete('/auth/session');
}
