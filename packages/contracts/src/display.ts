import { normalizeNumericText } from './text';

/** The fields of a profile that every viewer may see. `avatarUrl` is relative to the server's address. */
export type UserSummary = { userId: string; handle: string; displayName: string; avatarUrl: string | null };

const AVATAR_COLORS = ['#2F7068', '#9A4F2E', '#4B4E9B', '#6B5B2E', '#8A2F4A', '#1D5AA3'] as const;

/** Returns the first letter or digit of the first and last words of `name`. */
export function getInitials(name: string): string {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const initials = letters.length > 2 ? [letters[0], letters.at(-1)] : letters;
  return initials.join('').toUpperCase();
}

/** Returns a stable background colour for white initials. */
export function getAvatarColor(name: string): string {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(parts: (string | number | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatDisplayUrl(url: string): string {
  return url.replace(/^https?:\/\//i, '').replace(/\/$/, '');
}

/** Formats a count with a noun whose plural ends in "s": "1 project", "1,200 followers". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count.toLocaleString('en-US')} ${singularNoun}${count === 1 ? '' : 's'}`;
}

/** Keeps what a dialler needs: "+44 (0)20 7946 0000 ext. 12" gives "tel:+442079460000;ext=12". */
export function buildPhoneUrl(phone: string): string {
  const [number = '', extension] = normalizeNumericText(phone).split(/(?:ext\w*\.?|x|#)\s*(\d+)\s*$/i);
  const dialledNumber = number.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return extension ? `tel:${dialledNumber};ext=${extension}` : `tel:${dialledNumber}`;
}

export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
