import type { ReportTargetKind, UserSummary } from '@tiebeam/contracts';
import type { MenuItem } from '../state/OverlayContext';

/** For a profile, `targetId` is the user's id. */
type SafetyTarget = {
  targetKind: ReportTargetKind;
  targetId: string;
  author: Pick<UserSummary, 'userId' | 'displayName'>;
};

/** Returns a stable function that builds the Report and Block items for another user's content. */
export function useSafetyMenu(): (target: SafetyTarget) => MenuItem[] {
  return () => []; // STUB(safety)
}
