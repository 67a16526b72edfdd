import { randomUUID } from 'node:crypto';
import { shareAsync } from 'expo-sharing';
import type { FileStorage, FileTransfer } from '../../src/types/adapters';
import { device } from './device';
import { nodeAxios } from './nodeAxios';
import { buildUploadRequest, TEST_PNG } from './server';

const DOCUMENT_DIRECTORY = 'file:///documents/';
const contentsByUri = new Map<string, Buffer>();

function readFile(uri: string) {
  const content = contentsByUri.get(uri);
  if (!content) throw new Error(`No fake file exists at ${uri}`);
  return content;
}

function requireNetwork() {
  if (!device.isOnline) throw new Error('The fake device is offline');
}

/** Puts a file in the fake cache directory, as a picker does, and returns its URI. */
export function createCachedFile(content: Buffer = TEST_PNG) {
  const uri = `file:///cache/${randomUUID()}`;
  contentsByUri.set(uri, content);
  return uri;
}

export function listStoredNames(userId: string) {
  return [...contentsByUri.keys()]
    .filter((uri) => uri.startsWith(`${DOCUMENT_DIRECTORY}${userId}/`))
    .map((uri) => uri.slice(DOCUMENT_DIRECTORY.length));
}

export const fakeFileStorage: FileStorage = {
  async importFile(userId, sourceUri) {
    const storedName = `${userId}/${randomUUID()}`;
    await fakeFileStorage.moveFile(sourceUri, storedName);
    return storedName;
  },
  async moveFile(sourceUri, storedName) {
    contentsByUri.set(DOCUMENT_DIRECTORY + storedName, readFile(sourceUri));
    contentsByUri.delete(sourceUri);
  },
  openFile: (storedName) => shareAsync(DOCUMENT_DIRECTORY + storedName),
  getFileUri: (storedName) => DOCUMENT_DIRECTORY + storedName,
  getFileSize: async (uri) => readFile(uri).length,
  hasFile: (storedName) => contentsByUri.has(DOCUMENT_DIRECTORY + storedName),
  deleteFile: (storedName) => contentsByUri.delete(DOCUMENT_DIRECTORY + storedName),
  deleteUserFiles: (userId) => listStoredNames(userId).forEach(fakeFileStorage.deleteFile),
};

export const fakeFileTransfer: FileTransfer = {
  uploadFile: jest.fn(async (uri, { url, headers, signal }) => {
    requireNetwork();
    const { status, data } = await nodeAxios(url, {
      ...buildUploadRequest(readFile(uri), headers),
      signal,
      responseType: 'text',
      validateStatus: null,
      proxy: false,
    });
    return { status, body: data };
  }),

  downloadFile: jest.fn(async (storedName, { url, headers, signal }) => {
    requireNetwork();
    const { status, data } = await nodeAxios(url, {
      validateStatus: null,
      headers,
      signal,
      responseType: 'arraybuffer',
      proxy: false,
    });
    if (status === 200) contentsByUri.set(DOCUMENT_DIRECTORY + storedName, data);
    return { status };
  }),
};
