import type { Card, CardInput } from '@tiebeam/contracts';
import type { HttpClient } from './client';

export async function fetchCard(api: HttpClient): Promise<Card> {
  return (await api.get<Card>('/me/card')).data;
}

export async function saveCard(api: HttpClient, input: CardInput): Promise<Card> {
  return (await api.put<Card>('/me/card', input)).data;
}
