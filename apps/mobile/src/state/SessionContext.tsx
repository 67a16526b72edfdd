import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode } from 'react';
import type { Session } from '../lib/session';
import { useRequiredContext } from './useRequiredContext';

const SessionContext = createContext<Session | null>(null);

type Props = { session: Session; children: ReactNode };

export function SessionProvider({ session, children }: Props): ReactElement {
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}
