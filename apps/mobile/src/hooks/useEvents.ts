import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
  useMutationState,
} from '@tanstack/react-query';
import type { ChapterEvent, EventInput, Rsvp, RsvpAnswer } from '@tiebeam/contracts';
import {
  createEvent,
  deleteEvent,
  fetchEvent,
  fetchEventPage,
  fetchRsvpPage,
  saveRsvp,
  updateEvent,
} from '../lib/api/events';
import { findListedItem } from '../lib/listedItems';
import { mapPagedItems, type PagedData } from '../lib/queryData';
import { chapterKeys } from '../lib/queryKeys/chapters';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import { useChapterMutation } from './useChapterMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const RSVP_MUTATION_KEY = ['rsvp'];

type RsvpChange = Pick<Rsvp, 'eventId' | 'answer'>;
type RsvpState = Pick<ChapterEvent, 'answer' | 'rsvpCounts'>;

function cacheSavedEvent(queryClient: QueryClient, savedEvent: ChapterEvent): void {
  queryClient.setQueryData(chapterKeys.getEventKey(savedEvent.id), savedEvent);
  queryClient.setQueryData<PagedData<ChapterEvent>>(chapterKeys.getEventListKey(savedEvent.chapterId), (data) =>
    mapPagedItems(data, (event) => (event.id === savedEvent.id ? savedEvent : event)),
  );
  void queryClient.invalidateQueries({ queryKey: chapterKeys.events });
}

function applyAnswer(state: RsvpState, answer: RsvpAnswer): RsvpState {
  const rsvpCounts = { ...state.rsvpCounts };
  if (state.answer) rsvpCounts[state.answer] -= 1;
  rsvpCounts[answer] += 1;
  return { answer, rsvpCounts };
}

export function useEvents(chapterId: string): PagedQuery<ChapterEvent> {
  const { api } = useSession();
  return usePagedQuery(chapterKeys.getEventListKey(chapterId), (cursor) => fetchEventPage(api, chapterId, cursor));
}

export function useEvent(eventId: string): UseQueryResult<ChapterEvent> {
  const { api, queryClient } = useSession();
  return useQuery({
    queryKey: chapterKeys.getEventKey(eventId),
    queryFn: () => fetchEvent(api, eventId),
    initialData: () => findListedItem<ChapterEvent>(queryClient, chapterKeys.eventLists, eventId),
    initialDataUpdatedAt: 0,
  });
}

export function useRsvps(eventId: string): PagedQuery<Rsvp> {
  const { api } = useSession();
  return usePagedQuery(chapterKeys.getRsvpsKey(eventId), (cursor) => fetchRsvpPage(api, eventId, cursor));
}

/** Updates the event with `eventId`, or creates one when it is undefined. */
export function useSaveEvent(
  chapterId: string,
  eventId: string | undefined,
): UseMutationResult<ChapterEvent, Error, EventInput> {
  const { api, queryClient } = useSession();
  return useMutation({
    mutationFn: (input) => (eventId ? updateEvent(api, eventId, input) : createEvent(api, chapterId, input)),
    onSuccess: (event) => cacheSavedEvent(queryClient, event),
  });
}

export function useDeleteEvent(): UseMutationResult<void, Error, string> {
  const { api } = useSession();
  return useChapterMutation(chapterKeys.events, (eventId) => deleteEvent(api, eventId));
}

/** A pending answer is applied over the cached event and never written to it, so a failure needs no rollback. */
export function useOwnRsvp(event: ChapterEvent): RsvpState & { saveAnswer(answer: RsvpAnswer): void } {
  const { api, queryClient } = useSession();
  const { showError } = useOverlay();
  const mutation = useMutation({
    mutationKey: RSVP_MUTATION_KEY,
    // Mutations in one scope run in order, so the server keeps the last answer.
    scope: { id: 'rsvp' },
    mutationFn: ({ eventId, answer }: RsvpChange) => saveRsvp(api, eventId, answer),
    onSuccess: (savedEvent) => cacheSavedEvent(queryClient, savedEvent),
    onError: showError,
  });
  const pendingChange = useMutationState({
    filters: { mutationKey: RSVP_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as RsvpChange,
  }).findLast((change) => change.eventId === event.id);

  const { answer, rsvpCounts } = pendingChange ? applyAnswer(event, pendingChange.answer) : event;
  return { answer, rsvpCounts, saveAnswer: (nextAnswer) => mutation.mutate({ eventId: event.id, answer: nextAnswer }) };
}
