import { useStackNavigation } from './useStackNavigation';

/** Returns a function to call after a request. It does nothing if the user has left the screen in the meantime. */
export function useCloseScreen(): () => void {
  const navigation = useStackNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
