import { handleSchema } from '@tiebeam/contracts';

const APP_LINK_PREFIX = 'tiebeam://u/';

function parseHandleAfterPrefix(url: string, prefix: string): string | undefined {
  if (!url.toLowerCase().startsWith(prefix.toLowerCase())) return undefined;
  const [pathSegment] = url.slice(prefix.length).split(/[/?#]/);
  return handleSchema.safeParse(pathSegment).data;
}

function listVcardUrls(vcard: string): string[] {
  // A vCard continues a line of more than 75 bytes after a line break and one space or tab.
  const lines = vcard.replace(/\r?\n[ \t]/g, '').split(/\r?\n/);
  return lines.filter((line) => /^URL[;:]/i.test(line)).map((line) => line.slice(line.indexOf(':') + 1));
}

/** Returns the part of a profile's `publicUrl` before the handle, which all profiles of one server share. */
export function getPublicUrlPrefix(publicUrl: string): string {
  return publicUrl.slice(0, publicUrl.lastIndexOf('/') + 1);
}

/** Returns the handle of a tiebeam://u/:handle link, or undefined for any other URL. */
export function parseAppLink(url: string): string | undefined {
  return parseHandleAfterPrefix(url, APP_LINK_PREFIX);
}

/**
 * Returns the handle in a scanned app link, profile URL or contact vCard. A profile URL counts only when it
 * matches `ownPublicUrl` up to the handle, which includes the origin.
 */
export function parseScannedCode(codeText: string, ownPublicUrl: string): string | undefined {
  const text = codeText.trim();
  const publicUrlPrefix = getPublicUrlPrefix(ownPublicUrl);
  const urls = /^BEGIN:VCARD/i.test(text) ? listVcardUrls(text) : [text];
  return urls.map((url) => parseAppLink(url) ?? parseHandleAfterPrefix(url, publicUrlPrefix)).find(Boolean);
}
