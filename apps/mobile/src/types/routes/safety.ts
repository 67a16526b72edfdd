import type { ReportTargetKind, UserSummary } from '@tiebeam/contracts';

/** For a profile, `targetId` is the user's id. */
export type SafetyTarget = {
  targetKind: ReportTargetKind;
  targetId: string;
  author: Pick<UserSummary, 'userId' | 'displayName'>;
};

export type SafetyRoutes = { BlockedUsers: undefined; Report: SafetyTarget; DeleteAccount: undefined };
