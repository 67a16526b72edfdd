import {
  buildEmailUrl,
  buildMediaPath,
  buildPhoneUrl,
  formatCount,
  formatCredentialDetails,
  formatCredentialExpiry,
  formatDisplayUrl,
  formatProfession,
  getAvatarColor,
  getCardColors,
  getInitials,
  joinDetails,
  PHOTO_WIDTHS,
  RELATIONSHIP_LABELS,
} from '@tiebeam/contracts';
import { Eta } from 'eta';
import { TEMPLATE_DIRECTORY } from '../directories';

const eta = new Eta({ views: TEMPLATE_DIRECTORY, cache: true });

function buildSourceSet(photoKey: string): string {
  return PHOTO_WIDTHS.map((width) => `${buildMediaPath(photoKey)}?width=${width} ${width}w`).join(', ');
}

const TEMPLATE_HELPERS = {
  buildEmailUrl,
  buildMediaPath,
  buildPhoneUrl,
  buildSourceSet,
  formatCount,
  formatCredentialDetails,
  formatCredentialExpiry,
  formatDisplayUrl,
  formatProfession,
  getAvatarColor,
  getCardColors,
  getInitials,
  joinDetails,
  RELATIONSHIP_LABELS,
};

/** Templates read `data` and the helpers from `it`. The `<%= %>` tag escapes its value. */
export function renderTemplate(templateName: string, data: object): string {
  return eta.render(templateName, { ...TEMPLATE_HELPERS, ...data });
}
