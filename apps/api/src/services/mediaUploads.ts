import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { fileNameSchema, type Media, type MediaKind } from '@tiebeam/contracts';
import { insertMedia } from '../db/media';
import { createUnavailableError } from '../lib/errors';
import { processPhoto } from '../lib/photoProcessing';
import { processVideo } from '../lib/videoProcessing';
import type { ServerContext } from '../types/context';
import type { ProcessedMedia } from '../types/media';
import { buildVariantObjectName } from './media';
import { confirmUpload } from './mediaCleanup';

/** `filePath` is in a temporary directory of its own, which also receives the processed files. */
type Upload = { kind: MediaKind; filePath: string; fileName: string };

async function processUpload({ kind, filePath, fileName }: Upload): Promise<ProcessedMedia> {
  if (kind === 'photo') return processPhoto(filePath, path.dirname(filePath));
  if (kind === 'video') return processVideo(filePath, path.dirname(filePath));
  return { filePath, contentType: 'application/octet-stream', name: fileNameSchema.parse(fileName) };
}

export async function storeUpload(
  { pool, mediaStore, clock }: ServerContext,
  uploaderId: string,
  upload: Upload,
): Promise<Media> {
  const { filePath, variants = [], ...properties } = await processUpload(upload);
  const media: Media = {
    key: randomUUID(),
    kind: upload.kind,
    sizeBytes: (await stat(filePath)).size,
    name: null,
    width: null,
    height: null,
    durationSeconds: null,
    ...properties,
  };

  // The row comes first, so that cleanup finds the objects of an upload that fails part-way.
  const variantSizes = Object.fromEntries(variants.map(({ width, sizeBytes }) => [width, sizeBytes]));
  await insertMedia(pool, uploaderId, { ...media, variantSizes }, clock.getDate());

  try {
    await mediaStore.putObject(media.key, filePath);
    for (const variant of variants) {
      await mediaStore.putObject(buildVariantObjectName(media.key, variant.width), variant.filePath);
    }
  } catch (error) {
    throw createUnavailableError(error);
  }
  await confirmUpload(pool, uploaderId, { ...media, variantSizes });
  return media;
}
