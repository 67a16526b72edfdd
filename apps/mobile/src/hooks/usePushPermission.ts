import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMutation, useQuery } from '@tanstack/react-query';
import { UNPERSISTED_QUERY_OPTIONS } from '../lib/queryCache';
import { notificationKeys } from '../lib/queryKeys/notifications';
import { buildUserStorageKey } from '../lib/userStorage';
import { useAdapters } from '../state/AdaptersContext';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import type { PushPermission } from '../types/adapters';

// These queries read the phone, so they also run offline, and again whenever the app returns to the foreground.
const DEVICE_QUERY_OPTIONS = { meta: UNPERSISTED_QUERY_OPTIONS.meta, networkMode: 'always', staleTime: 0 } as const;

/** `permission` is undefined until it has been read. */
export function usePushPermission(): { permission: PushPermission | undefined; requestPermission(): void } {
  const { pushNotifications } = useAdapters();
  const { showError } = useOverlay();

  const { data: permission, refetch } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: notificationKeys.pushPermission,
    queryFn: () => pushNotifications.getPermission(),
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => pushNotifications.requestPermission(),
    onSuccess: () => refetch(),
    onError: showError,
  });
  return { permission, requestPermission };
}

/** `isDismissed` is true until the stored answer has been read, so a dismissed prompt never flashes. */
export function usePushPromptDismissal(): { isDismissed: boolean; dismissPrompt(): void } {
  const storageKey = buildUserStorageKey(useSession().userId, 'pushPromptDismissed');

  const { data: isDismissed = true, refetch } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: notificationKeys.pushPromptDismissal,
    queryFn: async () => (await AsyncStorage.getItem(storageKey)) !== null,
  });
  const { mutate: dismissPrompt } = useMutation({
    mutationFn: () => AsyncStorage.setItem(storageKey, 'true'),
    onSuccess: () => refetch(),
  });
  return { isDismissed, dismissPrompt };
}
