import type {
  AuthoredRecommendation,
  NewRecommendation,
  Page,
  Recommendation,
  RecommendationInput,
} from '@tiebeam/contracts';
import type { Cursor } from '../queryData';
import type { HttpClient } from './client';

export async function fetchRecommendationPage(
  api: HttpClient,
  subjectId: string,
  cursor: Cursor,
): Promise<Page<Recommendation>> {
  return (await api.get<Page<Recommendation>>(`/profiles/${subjectId}/recommendations`, { params: { cursor } })).data;
}

export async function fetchAuthoredRecommendation(api: HttpClient, subjectId: string): Promise<Recommendation | null> {
  return (await api.get<AuthoredRecommendation>(`/profiles/${subjectId}/recommendations/authored`)).data.recommendation;
}

export async function createRecommendation(api: HttpClient, input: NewRecommendation): Promise<Recommendation> {
  return (await api.post<Recommendation>('/recommendations', input)).data;
}

export async function updateRecommendation(
  api: HttpClient,
  recommendationId: string,
  input: RecommendationInput,
): Promise<Recommendation> {
  return (await api.put<Recommendation>(`/recommendations/${recommendationId}`, input)).data;
}

export async function saveRecommendationHidden(
  api: HttpClient,
  recommendationId: string,
  hidden: boolean,
): Promise<void> {
  await api.put(`/recommendations/${recommendationId}/hidden`, { hidden });
}

export async function deleteRecommendation(api: HttpClient, recommendationId: string): Promise<void> {
  await api.delete(`/recommendations/${recommendationId}`);
}
