import { Directory, File, Paths } from 'expo-file-system';
import { generateUuid } from '../lib/uuid';
import type { FileStorage } from '../types/adapters';

export const fileStorage: FileStorage = {
  async importFile(userId, sourceUri) {
    const sourceFile = new File(sourceUri);
    const storedName = `${userId}/${generateUuid()}${sourceFile.extension}`;
    new Directory(Paths.document, userId).create({ idempotent: true });
    await sourceFile.move(new File(Paths.document, storedName));
    return storedName;
  },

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
