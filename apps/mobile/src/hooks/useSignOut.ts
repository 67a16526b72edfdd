import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { revokeSession } from '../lib/api/auth';
import { useAuth } from '../state/AuthContext';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';

/** Needs a connection: the token must be revoked before the phone forgets it. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const session = useSession();
  const { endSession } = useAuth();
  const { showError } = useOverlay();

  return useMutation({
    async mutationFn() {
      await revokeSession(session.api);
      await endSession(session);
    },
    onError: showError,
  });
}
