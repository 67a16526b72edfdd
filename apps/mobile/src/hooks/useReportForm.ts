import { reportInputSchema } from '@tiebeam/contracts';
import { createReport } from '../lib/api/safety';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import type { SafetyTarget } from '../types/routes/safety';
import { useBlockUser } from './useBlocks';
import { useDraftForm, type DraftForm } from './useDraftForm';

type ReportValues = { reason: string; details: string; shouldBlock: boolean };

export function useReportForm(
  { targetKind, targetId, author }: SafetyTarget,
  onSent: () => void,
): DraftForm<ReportValues> {
  const { api } = useSession();
  const { showToast } = useOverlay();
  const blockUser = useBlockUser();

  return useDraftForm<ReportValues>({
    draftName: `report:${targetKind}:${targetId}`,
    initialValues: { reason: '', details: '', shouldBlock: false },
    async onSubmit({ reason, details, shouldBlock }) {
      // The report goes first, because a block hides its target from the reporter.
      await createReport(api, reportInputSchema.parse({ targetKind, targetId, reason, details }));
      if (shouldBlock) await blockUser(author.userId);
      showToast('Report sent. Thank you.');
      onSent();
    },
  });
}
