import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../lib/errors';
import type { IconName } from '../types/icons';
import { useRequiredContext } from './useRequiredContext';

export type MenuItem = { label: string; icon: IconName; isDestructive?: boolean; onPress(): void };

type Menu = { title?: string; items: MenuItem[] };

type OverlayContent = { menu: Menu | null; toast: { message: string } | null };

type OverlayActions = {
  showMenu(menu: Menu): void;
  hideMenu(): void;
  showToast(message: string): void;
  showError(error: Error): void;
  hideToast(): void;
};

// The actions have a context of their own, so a toast or a menu re-renders none of their callers.
const OverlayActionsContext = createContext<OverlayActions | null>(null);
const OverlayContentContext = createContext<OverlayContent | null>(null);

type Props = { children: ReactNode };

export function OverlayProvider({ children }: Props): ReactElement {
  const [menu, setMenu] = useState<OverlayContent['menu']>(null);
  const [toast, setToast] = useState<OverlayContent['toast']>(null);

  const actions = useMemo((): OverlayActions => {
    function showToast(message: string): void {
      setToast({ message });
      AccessibilityInfo.announceForAccessibility(message);
    }
    return {
      showMenu: setMenu,
      hideMenu: () => setMenu(null),
      showToast,
      showError: (error) => showToast(getErrorMessage(error)),
      hideToast: () => setToast(null),
    };
  }, []);

  return (
    <OverlayActionsContext value={actions}>
      <OverlayContentContext value={{ menu, toast }}>{children}</OverlayContentContext>
    </OverlayActionsContext>
  );
}

export function useOverlay(): OverlayActions {
  return useRequiredContext(OverlayActionsContext, 'OverlayActionsContext');
}

export function useOverlayContent(): OverlayContent {
  return useRequiredContext(OverlayContentContext, 'OverlayContentContext');
}
