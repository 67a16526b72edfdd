import { StackActions } from '@react-navigation/native';
import { useCallback } from 'react';
import { getNotificationRoute, type NotificationTarget } from '../lib/notificationRoutes';
import { useStackNavigation } from './useStackNavigation';

/** Returns a function that opens a target above the current screen, unless that screen already shows it. */
export function useOpenNotification(): (target: NotificationTarget) => void {
  const navigation = useStackNavigation();

  return useCallback(
    (target) => {
      const { name, params } = getNotificationRoute(target);
      const currentRoute = navigation.getState().routes.at(-1);
      if (currentRoute?.name === name && JSON.stringify(currentRoute.params) === JSON.stringify(params)) return;
      // `navigate` would reuse the current screen, with its state, for another chat or profile.
      navigation.dispatch(StackActions.push(name, params));
    },
    [navigation],
  );
}
