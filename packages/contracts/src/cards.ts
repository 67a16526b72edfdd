import { z } from 'zod';
import { emailSchema } from './auth';
import { LIMITS } from './limits';
import { mediaKeySchema } from './media';
import { createClearableSchema, createLineSchema, normalizePastedText, removeInvisibleMarks } from './text';

export const CARD_TEMPLATES = [1, 2, 3, 4] as const;
export type CardTemplate = (typeof CARD_TEMPLATES)[number];

export const CARD_FIELDS = ['name', 'headline', 'credentials', 'phone', 'email', 'website', 'logo'] as const;
export type CardField = (typeof CARD_FIELDS)[number];

const WEBSITE_ERROR = 'Enter a web address, like example.com.';

// The lookahead distinguishes a scheme from the host in "example.com:8080".
const URL_SCHEME = /^[a-z][a-z0-9+.-]*:(?!\d+(\/|$))/i;

const websiteSchema = z
  .string(WEBSITE_ERROR)
  .overwrite(normalizePastedText)
  .overwrite((website) => (URL_SCHEME.test(website) ? website : `https://${website}`))
  .pipe(
    createLineSchema(LIMITS.addressLength).regex(
      /^https?:\/\/[\p{L}\p{M}\p{N}_-]+(\.[\p{L}\p{M}\p{N}_-]+)+(:\d{1,5})?([/?#]\S*)?$/iu,
      WEBSITE_ERROR,
    ),
  );

const phoneSchema = createLineSchema(LIMITS.phoneLength)
  .overwrite(removeInvisibleMarks)
  .regex(/\p{Nd}/u, 'Enter a phone number.');

export const cardInputSchema = z.object({
  template: z.literal(CARD_TEMPLATES, 'Choose a template.'),
  accentHex: z
    .string('Choose an accent colour.')
    .trim()
    .regex(/^#[0-9a-f]{6}$/i, 'Enter a colour, like #1D5AA3.'),
  shownFields: z
    .array(z.enum(CARD_FIELDS, 'Choose the fields to show.'), 'Choose the fields to show.')
    .transform((fields) => [...new Set(fields)]),
  phone: createClearableSchema(phoneSchema),
  email: createClearableSchema(emailSchema),
  website: createClearableSchema(websiteSchema),
  logoKey: mediaKeySchema.nullish(),
});
export type CardInput = z.infer<typeof cardInputSchema>;

/** The card as its owner edits it, hidden values included. */
export type Card = Required<CardInput>;

export type OwnCard = Card & { userId: string };

export const DEFAULT_CARD: Card = {
  template: 1,
  accentHex: '#1D5AA3',
  shownFields: ['name', 'headline', 'credentials'],
  phone: null,
  email: null,
  website: null,
  logoKey: null,
};

/** The card as others receive it. A hidden or empty field is absent, as is an expired credential. */
export type CardContent = Pick<Card, 'template' | 'accentHex' | 'shownFields'> & {
  name?: string;
  headline?: string;
  credentials?: string[];
  phone?: string;
  email?: string;
  website?: string;
  logoKey?: string;
};

type CardOwner = { displayName: string; headline: string; credentials: { name: string; isExpired: boolean }[] };

export function buildCardContent(card: Card, owner: CardOwner): CardContent {
  function getShownValue<Value extends string | string[]>(field: CardField, value: Value | null): Value | undefined {
    return card.shownFields.includes(field) && value?.length ? value : undefined;
  }

  const credentialNames = owner.credentials
    .filter(({ isExpired }) => !isExpired)
    .slice(0, LIMITS.cardCredentialCount)
    .map(({ name }) => name);
  return {
    template: card.template,
    accentHex: card.accentHex,
    shownFields: card.shownFields,
    name: getShownValue('name', owner.displayName),
    headline: getShownValue('headline', owner.headline),
    credentials: getShownValue('credentials', credentialNames),
    phone: getShownValue('phone', card.phone),
    email: getShownValue('email', card.email),
    website: getShownValue('website', card.website),
    logoKey: getShownValue('logo', card.logoKey),
  };
}
