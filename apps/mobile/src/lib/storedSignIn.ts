import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SignInResult } from '@tiebeam/contracts';
import type { TokenStorage } from '../types/adapters';

const USER_ID_KEY = 'tiebeam:v1:signedInUserId';

export async function readStoredSignIn(tokenStorage: TokenStorage): Promise<SignInResult | null> {
  const userId = await AsyncStorage.getItem(USER_ID_KEY);
  if (!userId) {
    // The iOS keychain outlives an uninstall, and AsyncStorage does not.
    await tokenStorage.deleteToken();
    return null;
  }
  const token = await tokenStorage.readToken();
  return token ? { userId, token } : null;
}

export async function writeStoredSignIn(tokenStorage: TokenStorage, { userId, token }: SignInResult): Promise<void> {
  await tokenStorage.writeToken(token);
  await AsyncStorage.setItem(USER_ID_KEY, userId);
}

export async function deleteStoredSignIn(tokenStorage: TokenStorage): Promise<void> {
  await AsyncStorage.removeItem(USER_ID_KEY);
  await tokenStorage.deleteToken();
}
