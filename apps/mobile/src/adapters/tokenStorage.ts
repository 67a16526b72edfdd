import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../types/adapters';

const TOKEN_KEY = 'tiebeam.token';

// iOS can launch the app while the phone is locked, when the default accessibility makes reads fail.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
