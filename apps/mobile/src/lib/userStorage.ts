import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns the AsyncStorage key of a user's value. "v1" is the version of the stored format. */
export function buildUserStorageKey(userId: string, name: string): string {
  return `tiebeam:v1:user:${userId}:${name}`;
}

export async function listStorageKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function clearUserStorage(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await listStorageKeys(buildUserStorageKey(userId, '')));
}
