import type { FollowListKind } from '@tiebeam/contracts';

export type PeopleRoutes = {
  Profile: { userId: string };
  /** The profile that a link or a QR code names. */
  LinkedProfile: { handle: string };
  Follows: { userId: string; displayName: string; kind: FollowListKind };
  ScanCode: undefined;
};
