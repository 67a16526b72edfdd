import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { MenuHost } from '../components/MenuHost';
import { ToastHost } from '../components/ToastHost';
import { useAppearance } from '../state/AppearanceContext';

type Props = { children: ReactNode };

/** A navigation container, with sheets, menus and toasts above its screens. */
export function NavigationHost({ children }: Props): ReactElement {
  const { scheme, colors } = useAppearance().theme;
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background, border: colors.border },
  };

  return (
    <NavigationContainer theme={navigationTheme}>
      <BottomSheetModalProvider>
        {children}
        <MenuHost />
      </BottomSheetModalProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
