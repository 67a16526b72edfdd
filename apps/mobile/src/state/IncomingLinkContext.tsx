import { createContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { parseAppLink } from '../lib/profileLinks';
import { useRequiredContext } from './useRequiredContext';

type PendingLink = { handle: string | null; clearLink(): void };

const IncomingLinkContext = createContext<PendingLink | null>(null);

type Props = { children: ReactNode };

/** Holds a link that opened the app until a signed-in member's navigator can follow it. */
export function IncomingLinkProvider({ children }: Props): ReactElement {
  const [handle, setHandle] = useState<string | null>(null);

  useEffect(() => {
    function storeLink(url: string | null): void {
      const linkedHandle = url && parseAppLink(url);
      if (linkedHandle) setHandle(linkedHandle);
    }

    void Linking.getInitialURL().then(storeLink);
    const subscription = Linking.addEventListener('url', ({ url }) => storeLink(url));
    return (): void => subscription.remove();
  }, []);

  const pendingLink = useMemo((): PendingLink => ({ handle, clearLink: () => setHandle(null) }), [handle]);
  return <IncomingLinkContext value={pendingLink}>{children}</IncomingLinkContext>;
}

export function usePendingLink(): PendingLink {
  return useRequiredContext(IncomingLinkContext, 'IncomingLinkContext');
}
