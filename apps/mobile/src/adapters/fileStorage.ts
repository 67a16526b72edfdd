import { Directory, File, Paths } from 'expo-file-system';
import { generateUuid } from '../lib/uuid';
import type { FileStorage } from '../types/adapters';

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
