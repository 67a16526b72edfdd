import { Linking } from 'react-native';
import { useAdapters } from '../state/AdaptersContext';
import { useOverlay } from '../state/OverlayContext';

/** Returns a function that opens one of the server's legal pages in the phone's browser. */
export function useOpenLegalPage(): (path: '/terms' | '/privacy' | '/delete-account') => void {
  const { serverUrl } = useAdapters();
  const { showToast } = useOverlay();
  return (path) => void Linking.openURL(serverUrl + path).catch(() => showToast('The browser could not be opened.'));
}
