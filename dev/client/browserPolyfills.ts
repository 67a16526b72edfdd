import NetInfo from '@react-native-community/netinfo';
import { Alert, Appearance, BackHandler, TextInput } from 'react-native';

/** Defines the React Native functions that the app calls and react-native-web lacks or leaves empty. */
export function installBrowserPolyfills(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  Appearance.setColorScheme = (scheme): void => {
    document.documentElement.style.colorScheme = scheme === 'light' || scheme === 'dark' ? scheme : 'light dark';
  };

  Alert.alert = (title, message, buttons = []): void => {
    const isConfirmed = window.confirm([title, message].filter(Boolean).join('\n\n'));
    buttons.find((button) => (button.style !== 'cancel') === isConfirmed)?.onPress?.();
  };

  // Desktop browsers have no share sheet, so a file is downloaded and a link is copied.
  navigator.share = async ({ url, text = '' } = {}) => {
    if (url) Object.assign(document.createElement('a'), { href: url, download: '' }).click();
    else await navigator.clipboard.writeText(text);
  };

  // react-native-web logs an error for every subscription.
  BackHandler.addEventListener = () => ({ remove: () => undefined });

  // A phone draws no focus outline around a text field, and grows a multiline one with its text.
  document.head.insertAdjacentHTML(
    'beforeend',
    '<style>input, textarea { outline: none } textarea { field-sizing: content }</style>',
  );

  // In Chromium, NetInfo listens only to navigator.connection, which can miss these changes.
  for (const eventName of ['online', 'offline']) window.addEventListener(eventName, () => void NetInfo.refresh());
}
