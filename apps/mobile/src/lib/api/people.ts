import type { Page, Person, Profession } from '@tiebeam/contracts';
import type { ApiClient } from './client';

export async function searchPeople(
  api: ApiClient,
  filter: { query: string; profession?: Profession },
  cursor: string | null,
): Promise<Page<Person>> {
  return (await api.get<Page<Person>>('/profiles', { params: { ...filter, cursor } })).data;
}
