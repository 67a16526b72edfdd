import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { Activity } from '@tiebeam/contracts';
import { useEffect } from 'react';
import { fetchActivityPage, fetchUnreadActivityCount, markActivityRead } from '../lib/api/notifications';
import { notificationKeys } from '../lib/queryKeys/notifications';
import { useSession } from '../state/SessionContext';
import { useIsOnline } from './useIsOnline';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

// Keeps the badge current for a user who has push off.
const UNREAD_COUNT_POLL_INTERVAL_MS = 60_000;

/** Refetches when the calling screen regains focus, and polls only while it has focus. */
export function useUnreadActivityCount(): number {
  const { api } = useSession();
  const query = useQuery({
    queryKey: notificationKeys.unreadActivityCount,
    queryFn: () => fetchUnreadActivityCount(api),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: UNREAD_COUNT_POLL_INTERVAL_MS,
  });
  return query.data ?? 0;
}

export function useActivityPages(): PagedQuery<Activity> {
  const { api } = useSession();
  return usePagedQuery(notificationKeys.activityPages, (cursor) => fetchActivityPage(api, cursor), { staleTime: 0 });
}

/** Clears the badge while the calling screen has focus. The list is not refetched, so new rows stay highlighted. */
export function useMarkActivityRead(lastActivityId: string | undefined): void {
  const { api, queryClient } = useSession();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMutation({
    mutationFn: (activityId: string) => markActivityRead(api, activityId),
    onSuccess: () => queryClient.setQueryData(notificationKeys.unreadActivityCount, 0),
  });

  useEffect(() => {
    if (lastActivityId && isFocused && isOnline) markRead(lastActivityId);
  }, [lastActivityId, isFocused, isOnline, markRead]);
}
