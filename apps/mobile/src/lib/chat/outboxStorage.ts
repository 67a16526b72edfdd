import AsyncStorage from '@react-native-async-storage/async-storage';
import type { OutboxStorage } from '../../types/outbox';
import { buildUserStorageKey, listStorageKeys } from '../userStorage';

/** One key per entry, so a write costs the same however long the queue is. */
export function createOutboxStorage(userId: string): OutboxStorage {
  const keyPrefix = buildUserStorageKey(userId, 'outbox:');

  return {
    async readValues() {
      const pairs = await AsyncStorage.multiGet(await listStorageKeys(keyPrefix));
      return pairs.flatMap(([, json]) => json ?? []);
    },
    writeValue: (clientId, json) => AsyncStorage.setItem(keyPrefix + clientId, json),
    deleteValue: (clientId) => AsyncStorage.removeItem(keyPrefix + clientId),
  };
}
