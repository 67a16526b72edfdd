import { z } from 'zod';
import { LIMITS, MEGABYTE } from './limits';
import { createLineSchema } from './text';

export const PHOTO_WIDTHS = [320, 640, 1280] as const;
export type PhotoWidth = (typeof PHOTO_WIDTHS)[number];

export const mediaKeySchema = z.guid('That upload is no longer available. Add it again.').toLowerCase();

export const fileNameSchema = createLineSchema(LIMITS.fileNameLength).min(1, 'Enter a file name.');

const mediaKindSchema = z.enum(['photo', 'video', 'file'], 'kind must be photo, video or file.');
export type MediaKind = z.infer<typeof mediaKindSchema>;

/** `name` overrides the multipart file name, which the phone's uploader takes from its renamed copy. */
export const uploadQuerySchema = z.object({ kind: mediaKindSchema.default('photo'), name: fileNameSchema.optional() });

export const mediaQuerySchema = z.object({
  width: z.coerce
    .number()
    .pipe(z.literal(PHOTO_WIDTHS, `width must be one of ${PHOTO_WIDTHS.join(', ')}.`))
    .optional(),
});

export const MAX_MEDIA_BYTES: Record<MediaKind, number> = {
  photo: LIMITS.photoBytes,
  video: LIMITS.videoBytes,
  file: LIMITS.fileBytes,
};

export function formatMediaSizeError(kind: MediaKind): string {
  return `That ${kind} is too large. The limit is ${MAX_MEDIA_BYTES[kind] / MEGABYTE} MB.`;
}

export const VIDEO_DURATION_ERROR = `That video is too long. The limit is ${LIMITS.videoSeconds / 60} minutes.`;

/** A camera stopped at the limit records a fraction of a second more, so the fraction is ignored. */
export function isVideoTooLong(durationSeconds: number): boolean {
  return Math.floor(durationSeconds) > LIMITS.videoSeconds;
}

export type Media = {
  key: string;
  kind: MediaKind;
  contentType: string;
  sizeBytes: number;
  name: string | null;
  width: number | null;
  height: number | null;
  durationSeconds: number | null;
};

export type Photo = { key: string; width: number; height: number };

/** Returns the URL of a media key, relative to the server's address. */
export function buildMediaPath(key: string): string {
  return `/media/${key}`;
}
