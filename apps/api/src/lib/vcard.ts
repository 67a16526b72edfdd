import type { CardContent } from '@tiebeam/contracts';
import { VCard } from 'vcard-creator';

type Contact = Pick<CardContent, 'name' | 'headline' | 'credentials' | 'phone' | 'email' | 'website'>;

/**
 * Builds a vCard 3.0. The format requires a name, so `handle` replaces a hidden one.
 * The library escapes only text values; the schemas keep line breaks out of the others.
 */
export function buildVcard(contact: Contact, handle: string, profileUrl: string): string {
  const fullName = contact.name ?? `@${handle}`;
  const nameParts = fullName.split(/\s+/);
  const familyName = nameParts.length > 1 ? nameParts.pop() : '';

  const vcard = new VCard().addFullName(fullName).addName({ givenName: nameParts.join(' '), familyName });
  if (contact.headline) vcard.addJobtitle(contact.headline);
  if (contact.phone) vcard.addPhoneNumber({ number: contact.phone, type: ['work'] });
  if (contact.email) vcard.addEmail({ address: contact.email, type: ['work'] });
  if (contact.website) vcard.addUrl({ url: contact.website, type: ['work'] });
  if (contact.credentials) vcard.addNote(contact.credentials.join(', '));
  return vcard.addUrl({ url: profileUrl }).toString();
}
