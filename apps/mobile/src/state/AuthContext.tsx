import type { SignInResult } from '@tiebeam/contracts';
import { createContext, useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { deleteLocalUserData, openSession, type Session } from '../lib/session';
import { deleteStoredSignIn, readStoredSignIn, writeStoredSignIn } from '../lib/storedSignIn';
import { useAdapters } from './AdaptersContext';
import { useRequiredContext } from './useRequiredContext';

/** "unreadable" means that the phone's storage failed, which is not a sign-out. */
type AuthState = { status: 'signedOut' } | { status: 'unreadable' } | { status: 'signedIn'; session: Session };

type Auth = {
  state: AuthState;
  restoreSession(): void;
  startSession(signIn: SignInResult): Promise<void>;
  /** Returns to Sign-in and deletes the user's data from the phone. The caller has revoked the token. */
  endSession(session: Session): Promise<void>;
};

const AuthContext = createContext<Auth | null>(null);

type Props = { children: ReactNode };

export function AuthProvider({ children }: Props): ReactElement | null {
  const adapters = useAdapters();
  const [state, setState] = useState<AuthState | null>(null);

  const activateSession = useCallback(
    async (signIn: SignInResult): Promise<void> => {
      // An expired session keeps the user's drafts and outbox for their next sign-in.
      const session = await openSession(adapters, signIn, () => {
        setState({ status: 'signedOut' });
        void deleteStoredSignIn(adapters.tokenStorage);
      });
      setState({ status: 'signedIn', session });
    },
    [adapters],
  );

  const restoreSession = useCallback((): void => {
    readStoredSignIn(adapters.tokenStorage)
      .then((signIn) => (signIn ? activateSession(signIn) : setState({ status: 'signedOut' })))
      .catch(() => setState({ status: 'unreadable' }));
  }, [adapters, activateSession]);

  useEffect(restoreSession, [restoreSession]);
  useEffect(() => (state?.status === 'signedIn' ? state.session.close : undefined), [state]);

  async function startSession(signIn: SignInResult): Promise<void> {
    await writeStoredSignIn(adapters.tokenStorage, signIn);
    await activateSession(signIn);
  }

  async function endSession(session: Session): Promise<void> {
    session.close();
    try {
      await deleteStoredSignIn(adapters.tokenStorage);
      await deleteLocalUserData(adapters, session.userId);
    } finally {
      setState({ status: 'signedOut' });
    }
  }

  if (!state) return null;
  return <AuthContext value={{ state, restoreSession, startSession, endSession }}>{children}</AuthContext>;
}

export function useAuth(): Auth {
  return useRequiredContext(AuthContext, 'AuthContext');
}
