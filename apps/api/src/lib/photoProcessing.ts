import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { LIMITS, PHOTO_WIDTHS } from '@tiebeam/contracts';
import sharp from 'sharp';
import type { PhotoVariant, ProcessedMedia } from '../types/media';
import { HttpError } from './errors';

// sharp reports AVIF as "heif". It can read a HEIC header too, but then fails to decode the pixels.
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];
const JPEG_QUALITY = 85;
const WEBP_OPTIONS = { quality: 72, effort: 2 };

// Every input is read once, so the operation cache would only hold memory and deleted files.
sharp.cache(false);

function throwUnreadablePhotoError(): never {
  throw new HttpError(
    422,
    'unreadable_photo',
    'That photo could not be read. Use a JPEG, PNG, WebP, AVIF, GIF or TIFF image.',
  );
}

async function writeVariant(photo: Buffer, width: number, outputDirectory: string): Promise<PhotoVariant> {
  const filePath = path.join(outputDirectory, `variant-${width}`);
  const variant = await sharp(photo).resize({ width }).webp(WEBP_OPTIONS).toBuffer();
  await writeFile(filePath, variant);
  return { width, filePath, sizeBytes: variant.length };
}

/** Writes the photo upright, in sRGB, within the size limit and without metadata, and its narrower variants. */
export async function processPhoto(inputPath: string, outputDirectory: string): Promise<ProcessedMedia> {
  const metadata = await sharp(inputPath, { limitInputPixels: false }).metadata().catch(throwUnreadablePhotoError);
  if (!ACCEPTED_FORMATS.includes(metadata.format)) throwUnreadablePhotoError();
  if (metadata.width * metadata.height > LIMITS.photoInputPixels) {
    throw new HttpError(
      413,
      'too_large',
      `That photo is too large. The limit is ${LIMITS.photoInputPixels / 1e6} megapixels.`,
    );
  }

  // The default, failOn "warning", refuses valid photos from some phone cameras.
  const resizedImage = sharp(inputPath, { autoOrient: true, failOn: 'error' }).resize({
    width: LIMITS.photoSidePixels,
    height: LIMITS.photoSidePixels,
    fit: 'inside',
    withoutEnlargement: true,
  });
  const encodedImage = metadata.hasAlpha ? resizedImage.png() : resizedImage.jpeg({ quality: JPEG_QUALITY });
  const { data: photo, info } = await encodedImage
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadablePhotoError);

  const filePath = path.join(outputDirectory, 'photo');
  await writeFile(filePath, photo);
  const variantWidths = PHOTO_WIDTHS.filter((width) => width < info.width);
  return {
    filePath,
    contentType: `image/${info.format}`,
    width: info.width,
    height: info.height,
    variants: await Promise.all(variantWidths.map((width) => writeVariant(photo, width, outputDirectory))),
  };
}
