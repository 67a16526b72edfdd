import type { Media } from '@tiebeam/contracts';

export type PhotoVariant = { width: number; filePath: string; sizeBytes: number };

/** An upload in the form in which it is stored. */
export type ProcessedMedia = {
  filePath: string;
  contentType: string;
  name?: string;
  width?: number;
  height?: number;
  durationSeconds?: number;
  variants?: PhotoVariant[];
};

/** `variantSizes` maps the width of each variant to its size in bytes. */
export type StoredMedia = Media & { variantSizes: Record<string, number> };
