import { useMutation, useMutationState, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { NotificationPrefs, NotificationPrefsUpdate } from '@tiebeam/contracts';
import { fetchNotificationPrefs, saveNotificationPrefs } from '../lib/api/notifications';
import { notificationKeys } from '../lib/queryKeys/notifications';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';

type NotificationPrefsState = {
  query: UseQueryResult<NotificationPrefs>;
  /** Includes the updates that are being saved, so a switch moves at once and returns when its save fails. */
  prefs: NotificationPrefs | undefined;
  updatePrefs(update: NotificationPrefsUpdate): void;
};

function applyUpdate(prefs: NotificationPrefs, update: NotificationPrefsUpdate): NotificationPrefs {
  return { ...prefs, ...update, categories: { ...prefs.categories, ...update.categories } };
}

export function useNotificationPrefs(): NotificationPrefsState {
  const { api, queryClient } = useSession();
  const { showError } = useOverlay();
  const queryKey = notificationKeys.prefs;

  const query = useQuery({ queryKey, queryFn: () => fetchNotificationPrefs(api) });
  const { mutate: updatePrefs } = useMutation({
    mutationKey: queryKey,
    // Saves run one at a time, so the last tap wins on a slow connection.
    scope: { id: 'notificationPrefs' },
    mutationFn: (update: NotificationPrefsUpdate) => saveNotificationPrefs(api, update),
    async onSuccess(savedPrefs) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, savedPrefs);
    },
    onError: showError,
  });
  const pendingUpdates = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as NotificationPrefsUpdate,
  });

  return { query, prefs: query.data && pendingUpdates.reduce(applyUpdate, query.data), updatePrefs };
}
