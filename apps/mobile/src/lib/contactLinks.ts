import { buildEmailUrl, buildPhoneUrl, formatDisplayUrl, type CardContent } from '@tiebeam/contracts';
import type { IconName } from '../types/icons';

export type ContactLink = { label: string; icon: IconName; text: string; url: string };

/** Returns a link for each contact detail that the card shows. */
export function listContactLinks({ phone, email, website }: CardContent): ContactLink[] {
  const links: ContactLink[] = [];
  if (phone) links.push({ label: 'Call', icon: 'call-outline', text: phone, url: buildPhoneUrl(phone) });
  if (email) links.push({ label: 'E-mail', icon: 'mail-outline', text: email, url: buildEmailUrl(email) });
  if (website) links.push({ label: 'Website', icon: 'globe-outline', text: formatDisplayUrl(website), url: website });
  return links;
}
