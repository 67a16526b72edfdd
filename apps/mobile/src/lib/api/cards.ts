import type { Card, CardInput } from '@tiebeam/contracts';
import type { ApiClient } from './client';

export async function fetchCard(api: ApiClient): Promise<Card> {
  return (await api.get<Card>('/me/card')).data;
}

export async function saveCard(api: ApiClient, input: CardInput): Promise<Card> {
  return (await api.put<Card>('/me/card', input)).data;
}
