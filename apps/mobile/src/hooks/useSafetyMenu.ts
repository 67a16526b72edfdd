import { useCallback } from 'react';
import { confirmDestructiveAction } from '../lib/dialogs';
import { useOverlay, type MenuItem } from '../state/OverlayContext';
import type { SafetyTarget } from '../types/routes/safety';
import { BLOCK_EXPLANATION, useBlockUser } from './useBlocks';
import { useStackNavigation } from './useStackNavigation';

/** Returns a stable function that builds the Report and Block items for another user's content. */
export function useSafetyMenu(): (target: SafetyTarget) => MenuItem[] {
  const navigation = useStackNavigation();
  const blockUser = useBlockUser();
  const { showToast, showError } = useOverlay();

  return useCallback(
    (target) => {
      const { userId, displayName } = target.author;

      function openReportForm(): void {
        navigation.navigate('Report', target);
      }

      function confirmBlock(): void {
        confirmDestructiveAction({
          title: `Block ${displayName}?`,
          message: `${BLOCK_EXPLANATION} You can unblock them in Settings.`,
          confirmLabel: 'Block',
          onConfirm: () => void blockUser(userId).then(() => showToast(`Blocked ${displayName}`), showError),
        });
      }

      return [
        { label: `Report ${target.targetKind}`, icon: 'flag-outline', onPress: openReportForm },
        { label: `Block ${displayName}`, icon: 'ban-outline', isDestructive: true, onPress: confirmBlock },
      ];
    },
    [navigation, blockUser, showToast, showError],
  );
}
