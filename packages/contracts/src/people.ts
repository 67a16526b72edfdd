import type { UserSummary } from './display';
import type { Profession } from './profiles';

/** An item of a list of members. A private profile that the viewer may not see has only the UserSummary fields. */
export type Person = UserSummary & {
  profession?: Profession;
  headline?: string;
  location?: string;
  isFollowing?: boolean;
};
