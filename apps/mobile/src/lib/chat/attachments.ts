import {
  buildMediaPath,
  formatMediaSizeError,
  isVideoTooLong,
  MAX_MEDIA_BYTES,
  VIDEO_DURATION_ERROR,
} from '@tiebeam/contracts';
import { Image } from 'expo-image';
import type { ImagePickerAsset } from 'expo-image-picker';
import type { FileStorage } from '../../types/adapters';
import type { OutboxAttachment } from '../../types/outbox';
import { RequestError } from '../errors';
import { compressPhoto } from '../photoCompression';
import { buildPhotoVariantPath } from '../photoVariants';
import { BUBBLE_CONTENT_WIDTH } from './bubbleLayout';

/** A file that is ready to upload and still in the purgeable cache. */
export type PickedAttachment = Omit<OutboxAttachment, 'storedName'> & { uri: string };

function isVideo({ type, mimeType }: ImagePickerAsset): boolean {
  // Android can omit `type`.
  return type === 'video' || Boolean(mimeType?.startsWith('video/'));
}

/** Compresses a photo. Rejects with a message for the user when a video is above a limit. */
export async function prepareAttachment(fileStorage: FileStorage, asset: ImagePickerAsset): Promise<PickedAttachment> {
  const kind = isVideo(asset) ? 'video' : 'photo';
  const durationSeconds = asset.duration ? asset.duration / 1000 : null;
  if (durationSeconds && isVideoTooLong(durationSeconds))
    throw new RequestError(413, 'too_large', VIDEO_DURATION_ERROR);

  const uri = kind === 'photo' ? await compressPhoto(asset.uri) : asset.uri;
  const sizeBytes = await fileStorage.getFileSize(uri);
  if (sizeBytes > MAX_MEDIA_BYTES[kind]) throw new RequestError(413, 'too_large', formatMediaSizeError(kind));
  return { kind, uri, name: null, sizeBytes, width: asset.width, height: asset.height, durationSeconds };
}

/** Lets the bubble and the viewer show the photo without a download. After a failed write they download it. */
export async function cacheUploadedPhoto(uri: string, mediaKey: string): Promise<void> {
  const path = buildMediaPath(mediaKey);
  const cacheKeys = [path, buildPhotoVariantPath(path, BUBBLE_CONTENT_WIDTH)];
  await Promise.allSettled(cacheKeys.map((cacheKey) => Image.writeToCacheAsync(uri, cacheKey)));
}
