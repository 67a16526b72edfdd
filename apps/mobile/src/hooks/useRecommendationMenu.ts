import type { Recommendation } from '@tiebeam/contracts';
import { confirmDestructiveAction } from '../lib/dialogs';
import type { MenuItem } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import { useDeleteRecommendation, useSetRecommendationHidden } from './useRecommendations';
import { useSafetyMenu } from './useSafetyMenu';

/** The author can edit and delete, the subject can hide, and everyone but the author can report. */
export function useRecommendationMenu(recommendation: Recommendation, onEdit: () => void): MenuItem[] {
  const { id, author, subjectId, hidden } = recommendation;
  const { userId } = useSession();
  const buildSafetyItems = useSafetyMenu();
  const deleteRecommendation = useDeleteRecommendation(subjectId);
  const setHidden = useSetRecommendationHidden(recommendation);

  function confirmDeletion(): void {
    confirmDestructiveAction({
      title: 'Delete your recommendation?',
      message: 'It will be removed from their profile.',
      confirmLabel: 'Delete',
      onConfirm: () => deleteRecommendation.mutate(id),
    });
  }

  if (userId === author.userId) {
    return [
      { label: 'Edit recommendation', icon: 'create-outline', onPress: onEdit },
      { label: 'Delete recommendation', icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
    ];
  }

  const safetyItems = buildSafetyItems({ targetKind: 'recommendation', targetId: id, author });
  if (userId !== subjectId) return safetyItems;

  const visibilityItem: MenuItem = {
    label: hidden ? 'Show on my profile' : 'Hide from my profile',
    icon: hidden ? 'eye-outline' : 'eye-off-outline',
    onPress: () => setHidden.mutate(!hidden),
  };
  return [visibilityItem, ...safetyItems];
}
