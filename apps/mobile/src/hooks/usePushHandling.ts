import { skipToken, useQuery } from '@tanstack/react-query';
import { pushDataSchema, type PushToken } from '@tiebeam/contracts';
import { useEffect, useState } from 'react';
import { savePushToken } from '../lib/api/notifications';
import { UNPERSISTED_QUERY_OPTIONS } from '../lib/queryCache';
import { notificationKeys } from '../lib/queryKeys/notifications';
import { useAdapters } from '../state/AdaptersContext';
import { useSession } from '../state/SessionContext';
import { useIsOnline } from './useIsOnline';
import { useOpenNotification } from './useOpenNotification';
import { usePushPermission } from './usePushPermission';

/** Registers on every launch, because the server deletes a token that APNs or FCM refuses. */
function usePushRegistration(): void {
  const { pushNotifications } = useAdapters();
  const { api } = useSession();
  const { permission } = usePushPermission();
  const isOnline = useIsOnline();
  const [pushToken, setPushToken] = useState<PushToken>();

  useEffect(() => {
    if (permission === 'granted' && isOnline) return pushNotifications.watchToken(setPushToken);
  }, [pushNotifications, permission, isOnline]);

  // The request is idempotent. As a query, a failed one is repeated on reconnect and on return to the foreground.
  useQuery({
    queryKey: notificationKeys.getPushRegistrationKey(pushToken?.token),
    queryFn: pushToken ? () => savePushToken(api, pushToken) : skipToken,
    staleTime: Infinity,
    meta: UNPERSISTED_QUERY_OPTIONS.meta,
  });
}

/** Registers the push token, shows pushes in the foreground, and opens the screen of a tapped notification. */
export function usePushHandling(): void {
  const { pushNotifications } = useAdapters();
  const { userId, queryClient } = useSession();
  const openNotification = useOpenNotification();

  usePushRegistration();

  useEffect(() => {
    function refreshActivity(): void {
      void queryClient.invalidateQueries({ queryKey: notificationKeys.activity });
    }
    return pushNotifications.showForegroundPushes(refreshActivity);
  }, [pushNotifications, queryClient]);

  useEffect(() => {
    function handleTap(payload: unknown): void {
      // A newer server can send an unknown kind, and a push can outlive the sign-in that it was sent to.
      const { data } = pushDataSchema.safeParse(payload);
      if (data?.recipientId === userId) openNotification(data);
    }
    return pushNotifications.watchTaps(handleTap);
  }, [pushNotifications, userId, openNotification]);
}
