import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildUserStorageKey, listStorageKeys } from './userStorage';

/** Reads are synchronous, so a form shows its draft in its first render. Writes go through to AsyncStorage. */
export type DraftStore = {
  readDraft<Draft>(name: string): Draft | undefined;
  writeDraft(name: string, draft: unknown): Promise<void>;
  deleteDraft(name: string): Promise<void>;
};

export async function loadDraftStore(userId: string): Promise<DraftStore> {
  const keyPrefix = buildUserStorageKey(userId, 'draft:');
  const jsonByKey = new Map(await AsyncStorage.multiGet(await listStorageKeys(keyPrefix)));

  return {
    readDraft<Draft>(name: string) {
      const json = jsonByKey.get(keyPrefix + name);
      return json ? (JSON.parse(json) as Draft) : undefined;
    },

    writeDraft(name, draft) {
      const json = JSON.stringify(draft);
      jsonByKey.set(keyPrefix + name, json);
      return AsyncStorage.setItem(keyPrefix + name, json);
    },

    deleteDraft(name) {
      jsonByKey.delete(keyPrefix + name);
      return AsyncStorage.removeItem(keyPrefix + name);
    },
  };
}
