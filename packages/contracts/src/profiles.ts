import { z } from 'zod';
import type { CardContent } from './cards';
import { optionalYearSchema, type Page } from './common';
import { joinDetails, type UserSummary } from './display';
import { LIMITS } from './limits';
import { mediaKeySchema } from './media';
import type { Project } from './projects';
import {
  createClearableSchema,
  createLineSchema,
  createOptionalTextSchema,
  normalizeNumericText,
  normalizePastedText,
} from './text';

export const professionSchema = z.enum(['architect', 'engineer', 'contractor', 'other'], 'Choose your profession.');
export type Profession = z.infer<typeof professionSchema>;

export const PROFESSION_LABELS: Record<Profession, string> = {
  architect: 'Architect',
  engineer: 'Engineer',
  contractor: 'Contractor',
  other: 'Other',
};

/** Returns the label shown under a name, where "Other" would carry no meaning. */
export function formatProfession(profession: Profession): string {
  return profession === 'other' ? 'Building professional' : PROFESSION_LABELS[profession];
}

const HANDLE_ERROR = `Use ${LIMITS.minHandleLength} to ${LIMITS.maxHandleLength} letters, digits or underscores.`;

export const handleSchema = z
  .string(HANDLE_ERROR)
  .overwrite((handle) => normalizePastedText(handle).toLowerCase().replace(/^@/, ''))
  .min(LIMITS.minHandleLength, HANDLE_ERROR)
  .max(LIMITS.maxHandleLength, HANDLE_ERROR)
  .regex(/^[a-z0-9_]+$/, HANDLE_ERROR);

/** Returns the handle in a pasted profile link, and any other text unchanged. */
export function extractLinkedHandle(text: string): string {
  return /\/u\/(\w+)(?:[/?#]|$)/.exec(text.trim())?.[1] ?? text;
}

const DATE_ERROR = 'Enter a date, like 2030-06-30.';

const calendarDateSchema = z.string(DATE_ERROR).overwrite(normalizeNumericText).pipe(z.iso.date(DATE_ERROR));

const credentialSchema = z.object({
  name: createLineSchema(LIMITS.titleLength).min(1, 'Enter the credential, or remove it.'),
  issuer: createOptionalTextSchema(createLineSchema(LIMITS.titleLength)).default(''),
  year: optionalYearSchema.default(null),
  licenseNumber: createClearableSchema(createLineSchema(LIMITS.nameLength)).default(null),
  expiresOn: createClearableSchema(calendarDateSchema).default(null),
});
export type CredentialInput = z.infer<typeof credentialSchema>;

/** As stated by its holder. `isExpired` is true from the day after `expiresOn`, in UTC on the server's clock. */
export type Credential = CredentialInput & { isExpired: boolean };

/** Formats "2030-06-30" as "30 June 2030", in every time zone. */
export function formatCalendarDate(calendarDate: string): string {
  return new Date(calendarDate).toLocaleDateString('en-GB', {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
}

/** Returns the non-empty lines between a credential's name and its expiry. */
export function formatCredentialDetails({ issuer, year, licenseNumber }: Credential): string[] {
  return [joinDetails([issuer, year]), licenseNumber ? `Licence no. ${licenseNumber}` : ''].filter(Boolean);
}

/** Returns the empty string for a credential without an expiry date. */
export function formatCredentialExpiry({ expiresOn, isExpired }: Credential): string {
  return expiresOn ? `${isExpired ? 'Expired' : 'Expires'} ${formatCalendarDate(expiresOn)}` : '';
}

export const profileInputSchema = z.object({
  displayName: createLineSchema(LIMITS.nameLength).min(1, 'Enter your name.'),
  profession: professionSchema,
  handle: handleSchema.optional(),
  headline: createOptionalTextSchema(createLineSchema(LIMITS.titleLength)),
  location: createOptionalTextSchema(createLineSchema(LIMITS.nameLength)),
  avatarKey: mediaKeySchema.nullish(),
  credentials: z
    .array(credentialSchema, 'credentials must be a list.')
    .max(LIMITS.credentialCount, `List up to ${LIMITS.credentialCount} credentials.`)
    .nullable()
    .transform((credentials) => credentials ?? [])
    .optional(),
  isPublic: z.boolean('isPublic must be true or false.').optional(),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export type Profile = UserSummary & {
  profession: Profession;
  headline: string;
  location: string;
  credentials: Credential[];
  isPublic: boolean;
  publicUrl: string;
  card: CardContent;
  projectCount: number;
  followerCount: number;
  followingCount: number;
  isFollowing: boolean;
  projects: Page<Project>;
};

/** A private profile as returned to a viewer without access. */
export type RestrictedProfile = UserSummary & { isPublic: false };

export type OwnProfile = Profile & {
  avatarKey: string | null;
  /** The short vCard that the QR screen encodes. */
  qrVcard: string;
};

export type Account = { id: string; email: string; profile: OwnProfile | null };

export function isFullProfile(profile: Profile | RestrictedProfile): profile is Profile {
  return 'profession' in profile;
}
