import type { ChapterSummary, Page } from '@tiebeam/contracts';
import { useSession } from '../state/SessionContext';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

/** The user's Chapters and pending invitations. */
export function useChapters(): PagedQuery<ChapterSummary> {
  // STUB(chapters): the call and the key belong in lib/.
  const { api } = useSession();
  return usePagedQuery(
    ['chapters', 'list'],
    async (cursor) => (await api.get<Page<ChapterSummary>>('/chapters', { params: { cursor } })).data,
  );
}
