import type { NotificationCategory, PushData } from '@tiebeam/contracts';
import type { Push } from './pushContent';

const CATEGORIES_BY_KIND: Record<PushData['kind'], NotificationCategory> = {
  message: 'messages',
  follow: 'follows',
  like: 'likes',
  recommendation: 'recommendations',
  contributorRequest: 'recommendations',
  contributorConfirmation: 'recommendations',
  chapterInvitation: 'chapterActivity',
  chapterPost: 'chapterActivity',
  chapterFile: 'chapterActivity',
  chapterEvent: 'chapterActivity',
};

/** Applies the four delivery rules: master switch, category, mute and viewing. */
export function isPushAllowed({ recipient: { prefs }, data, isMuted, isViewing }: Push): boolean {
  return prefs.pushEnabled && prefs.categories[CATEGORIES_BY_KIND[data.kind]] && !isMuted && !isViewing;
}
