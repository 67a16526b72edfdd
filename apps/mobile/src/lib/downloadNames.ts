// 60 code points take at most 240 bytes, within the file systems' limit of 255.
const MAX_NAME_LENGTH = 60;
const MAX_NAME_BYTES = 255;
// Separators, characters that file systems refuse, and characters with a meaning in a file URI.
const UNSAFE_CHARACTER = /[/\\:*?"<>|%#[\]{}^`]|^\./g;

/** Returns where a download is kept. It ends in the file's own name, which the share sheet shows. */
export function buildDownloadName(userId: string, serverPath: string, fileName: string): string {
  let safeName = fileName.replace(UNSAFE_CHARACTER, '_');
  if (new TextEncoder().encode(safeName).length > MAX_NAME_BYTES) {
    safeName = Array.from(safeName).slice(-MAX_NAME_LENGTH).join('');
  }
  return `${userId}/downloads/${serverPath.replace(/\W/g, '_')}/${safeName}`;
}
