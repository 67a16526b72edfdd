import type { ChapterEvent, EventInput, Page, Rsvp, RsvpAnswer } from '@tiebeam/contracts';
import type { Cursor } from '../queryData';
import type { HttpClient } from './client';

export async function fetchEventPage(api: HttpClient, chapterId: string, cursor: Cursor): Promise<Page<ChapterEvent>> {
  return (await api.get<Page<ChapterEvent>>(`/chapters/${chapterId}/events`, { params: { cursor } })).data;
}

export async function fetchEvent(api: HttpClient, eventId: string): Promise<ChapterEvent> {
  return (await api.get<ChapterEvent>(`/events/${eventId}`)).data;
}

export async function updateEvent(api: HttpClient, eventId: string, input: EventInput): Promise<ChapterEvent> {
  return (await api.put<ChapterEvent>(`/events/${eventId}`, input)).data;
}

export async function createEvent(api: HttpClient, chapterId: string, input: EventInput): Promise<ChapterEvent> {
  const { status, data: event } = await api.post<ChapterEvent>(`/chapters/${chapterId}/events`, input);
  // 200 means that an earlier attempt was stored and its response lost. The draft may have changed since.
  return status === 200 ? updateEvent(api, event.id, input) : event;
}

export async function deleteEvent(api: HttpClient, eventId: string): Promise<void> {
  await api.delete(`/events/${eventId}`);
}

export async function saveRsvp(api: HttpClient, eventId: string, answer: RsvpAnswer): Promise<ChapterEvent> {
  return (await api.put<ChapterEvent>(`/events/${eventId}/rsvp`, { answer })).data;
}

export async function fetchRsvpPage(api: HttpClient, eventId: string, cursor: Cursor): Promise<Page<Rsvp>> {
  return (await api.get<Page<Rsvp>>(`/events/${eventId}/rsvps`, { params: { cursor } })).data;
}
