import { useEffect } from 'react';
import { usePendingLink } from '../state/IncomingLinkContext';
import { useStackNavigation } from './useStackNavigation';

/** Opens the profile of each tiebeam://u/:handle link, including one that arrived before sign-in. */
export function useIncomingLinks(): void {
  const navigation = useStackNavigation();
  const { handle, clearLink } = usePendingLink();

  useEffect(() => {
    if (!handle) return;
    navigation.navigate('LinkedProfile', { handle });
    clearLink();
  }, [navigation, handle, clearLink]);
}
