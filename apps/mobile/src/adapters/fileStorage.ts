import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { generateUuid } from '../lib/uuid';
import type { FileStorage } from '../types/adapters';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function openFile(storedName: string): Promise<void> {
  const file = new File(Paths.document, storedName);
  if (Platform.OS !== 'android') return shareAsync(file.uri);

  // Android's share sheet omits most viewers and calendars. The intent rejects when no app can show the file.
  await startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(() => shareAsync(file.uri));
}

async function moveFile(sourceUri: string, storedName: string): Promise<void> {
  const destinationFile = new File(Paths.document, storedName);
  destinationFile.parentDirectory.create({ idempotent: true, intermediates: true });
  await new File(sourceUri).move(destinationFile, { overwrite: true });
}

export const fileStorage: FileStorage = {
  async importFile(userId, sourceUri) {
    const storedName = `${userId}/${generateUuid()}${new File(sourceUri).extension}`;
    await moveFile(sourceUri, storedName);
    return storedName;
  },

  moveFile,
  openFile,

  getFileUri: (storedName) => new File(Paths.document, storedName).uri,

  getFileSize: async (uri) => new File(uri).size,

  hasFile: (storedName) => new File(Paths.document, storedName).exists,

  deleteFile(storedName) {
    const file = new File(Paths.document, storedName);
    if (file.exists) file.delete();
  },

  deleteUserFiles(userId) {
    const directory = new Directory(Paths.document, userId);
    if (directory.exists) directory.delete();
  },
};
