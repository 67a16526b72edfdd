import { ACCOUNT_DELETION_EFFECTS } from '@tiebeam/contracts';
import parseAddresses from 'nodemailer/lib/addressparser';
import type { Config } from '../config';
import { renderTemplate } from './templateEngine';

type LegalPage = { path: string; title: string; templateName: string };

export const LEGAL_PAGES: LegalPage[] = [
  { path: '/terms', title: 'Terms', templateName: 'terms' },
  { path: '/privacy', title: 'Privacy policy', templateName: 'privacy' },
  { path: '/delete-account', title: 'Delete your account', templateName: 'deleteAccount' },
];

export function renderLegalPage({ supportEmail }: Config, { title, templateName }: LegalPage): string {
  // SUPPORT_EMAIL defaults to MAIL_FROM, which can have the form "Tiebeam <hello@example.com>".
  const [supportContact] = parseAddresses(supportEmail, { flatten: true });
  return renderTemplate(templateName, {
    title,
    supportAddress: supportContact?.address,
    deletionEffects: ACCOUNT_DELETION_EFFECTS,
  });
}
