import { formatMediaSizeError, MAX_MEDIA_BYTES } from '@tiebeam/contracts';
import { getDocumentAsync } from 'expo-document-picker';
import type { FileStorage } from '../types/adapters';
import { RequestError } from './errors';

/** `name` is the original name; the copy at `uri` has a generated one. */
export type PickedDocument = { uri: string; name: string; sizeBytes: number };

/** Returns null when the user cancels. Rejects with a message for the user when the file is above the limit. */
export async function pickDocument(fileStorage: FileStorage): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;

  const sizeBytes = await fileStorage.getFileSize(asset.uri);
  if (sizeBytes > MAX_MEDIA_BYTES.file) throw new RequestError(413, 'too_large', formatMediaSizeError('file'));
  return { uri: asset.uri, name: asset.name, sizeBytes };
}
