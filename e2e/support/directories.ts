import path from 'node:path';

export const DEV_DIRECTORY = path.join(import.meta.dirname, '../../dev');
export const PREVIEW_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
export const MOBILE_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile');
export const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../output');
