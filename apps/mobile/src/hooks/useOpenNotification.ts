import { CommonActions } from '@react-navigation/native';
import { useCallback } from 'react';
import { getNotificationRoute, type NotificationTarget } from '../lib/notificationRoutes';
import { useStackNavigation } from './useStackNavigation';

/** Returns a function that opens a target above the current screen, unless that screen already shows it. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useStackNavigation();

  return useCallback(
    (target) => {
      const { name, params } = getNotificationRoute(target);
      navigation.dispatch(CommonActions.navigate(name, params));
    },
    [navigation],
  );
}
