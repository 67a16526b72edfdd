import axios from 'axios';
import { del as deleteEntry, entries as listEntries, set as setEntry } from 'idb-keyval';
import { generateUuid } from '../../apps/mobile/src/lib/uuid';
import type { FileStorage, FileTransfer } from '../../apps/mobile/src/types/adapters';

// IndexedDB keeps the files across a reload; this map gives synchronous access to them.
const objectUrlsByName = new Map<string, string>();

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function storeBlob(storedName: string, blob: Blob): Promise<void> {
  await setEntry(storedName, blob);
  objectUrlsByName.set(storedName, URL.createObjectURL(blob));
}

function deleteFile(storedName: string): void {
  objectUrlsByName.delete(storedName);
  void deleteEntry(storedName);
}

export async function loadBrowserFileStorage(): Promise<FileStorage> {
  for (const [storedName, blob] of await listEntries<string, Blob>()) {
    objectUrlsByName.set(storedName, URL.createObjectURL(blob));
  }

  return {
    async importFile(userId, sourceUri) {
      const storedName = `${userId}/${generateUuid()}`;
      await storeBlob(storedName, await readBlob(sourceUri));
      return storedName;
    },
    moveFile: async (sourceUri, storedName) => storeBlob(storedName, await readBlob(sourceUri)),
    openFile: (storedName) => navigator.share({ url: objectUrlsByName.get(storedName) }),
    getFileUri: (storedName) => objectUrlsByName.get(storedName) ?? '',
    getFileSize: async (uri) => (await readBlob(uri)).size,
    hasFile: (storedName) => objectUrlsByName.has(storedName),
    deleteFile,
    deleteUserFiles: (userId) =>
      [...objectUrlsByName.keys()].filter((name) => name.startsWith(`${userId}/`)).forEach(deleteFile),
  };
}

export const browserFileTransfer: FileTransfer = {
  async uploadFile(uri, { url, headers, signal, onProgress }) {
    const { status, data } = await axios.postForm<string>(
      url,
      { file: await readBlob(uri) },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      },
    );
    return { status, body: data };
  },

  async downloadFile(storedName, { url, headers, signal, onProgress }) {
    const { status, data } = await axios.get<Blob>(url, {
      validateStatus: null,
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    if (status === 200) await storeBlob(storedName, data);
    return { status };
  },
};
