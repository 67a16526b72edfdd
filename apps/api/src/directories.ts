import { createRequire } from 'node:module';
import path from 'node:path';

// This module is in src/ when run from source and in dist/ when bundled; the relative paths hold for both.
export const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../migrations');
export const TEMPLATE_DIRECTORY = path.join(import.meta.dirname, 'views/templates');
export const ASSET_DIRECTORY = path.join(import.meta.dirname, 'views/assets');

export const FONT_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'),
);
