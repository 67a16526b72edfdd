import type { MediaKind } from '@tiebeam/contracts';
import { findReadableMedia, lockOwnMediaKeys } from '../db/media';
import type { Queryable } from '../db/pool';
import { createNotFoundError } from '../lib/errors';
import { createFieldError } from './errors';

type MediaObject = {
  objectName: string;
  contentType: string;
  sizeBytes: number;
  fileName: string | null;
  isPublic: boolean;
};

export function buildVariantObjectName(key: string, width: number | string): string {
  return `${key}-${width}`;
}

/** Returns the stored object to serve. A photo no wider than `width` has no variant, so its original is served. */
export async function getMediaObject(
  client: Queryable,
  key: string,
  viewerId: string | null,
  width?: number,
): Promise<MediaObject> {
  const media = await findReadableMedia(client, key, viewerId);
  if (!media) throw createNotFoundError();

  const { contentType, sizeBytes, name: fileName, isPublic } = media;
  const variantSize = width && media.variantSizes[width];
  if (!variantSize) return { objectName: key, contentType, sizeBytes, fileName, isPublic };
  return {
    objectName: buildVariantObjectName(key, width),
    contentType: 'image/webp',
    sizeBytes: variantSize,
    fileName,
    isPublic,
  };
}

/** Throws 422 on `fieldName` unless the user uploaded each of `keys` as `kind`. */
export async function requireOwnMedia(
  client: Queryable,
  userId: string,
  keys: string[],
  kind: MediaKind,
  fieldName: string,
): Promise<void> {
  const ownKeys = await lockOwnMediaKeys(client, userId, keys, kind);
  if (keys.every((key) => ownKeys.includes(key))) return;

  throw createFieldError('invalid_media', fieldName, `That ${kind} is no longer available. Add it again.`);
}
