import { File, Paths, UploadType } from 'expo-file-system';
import { generateUuid } from '../lib/uuid';
import type { FileTransfer } from '../types/adapters';
import { fileStorage } from './fileStorage';

/** `totalBytes` is not positive when the length is unknown. */
function computeFraction(transferredBytes: number, totalBytes: number): number {
  return totalBytes > 0 ? transferredBytes / totalBytes : 0;
}

export const fileTransfer: FileTransfer = {
  uploadFile(uri, { url, headers, onProgress, signal }) {
    return new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      // The server decides the type from the content.
      mimeType: 'application/octet-stream',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(computeFraction(bytesSent, totalBytes)),
    });
  },

  async downloadFile(storedName, { url, headers, onProgress, signal }) {
    // Android leaves a partial file after a failure, so the download goes to the cache first.
    const temporaryFile = new File(Paths.cache, generateUuid());
    try {
      await File.downloadFileAsync(url, temporaryFile, {
        headers,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) => onProgress(computeFraction(bytesWritten, totalBytes)),
      });
    } catch (error) {
      // Both platforms report a status outside 2xx only in the error's message.
      const status = String(error).match(/response has status:? (\d+)/)?.[1];
      if (!status) throw error;
      return { status: Number(status) };
    }
    await fileStorage.moveFile(temporaryFile.uri, storedName);
    return { status: 200 };
  },
};
