import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { deleteAccount } from '../lib/api/safety';
import { useAuth } from '../state/AuthContext';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const session = useSession();
  const { endSession } = useAuth();
  const { showToast, showError } = useOverlay();

  return useMutation({
    async mutationFn() {
      await deleteAccount(session.api);
      await endSession(session);
    },
    onSuccess: () => showToast('Your account has been deleted.'),
    onError: showError,
  });
}
