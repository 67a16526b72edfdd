import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { THEMES, type Theme } from '../theme';
import { useRequiredContext } from './useRequiredContext';

const STORAGE_KEY = 'tiebeam:v1:appearance';

type AppearancePreference = 'system' | 'light' | 'dark';

type AppearanceState = {
  theme: Theme;
  preference: AppearancePreference;
  savePreference(preference: AppearancePreference): void;
};

const AppearanceContext = createContext<AppearanceState | null>(null);

type Props = { children: ReactNode };

export function AppearanceProvider({ children }: Props): ReactElement | null {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [preference, setPreference] = useState<AppearancePreference | null>(null);

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY).then(
      (value) => setPreference(value === 'light' || value === 'dark' ? value : 'system'),
      () => setPreference('system'),
    );
  }, []);

  // Native alerts, pickers and the keyboard follow the preference too.
  useEffect(() => {
    if (preference) Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  function savePreference(nextPreference: AppearancePreference): void {
    setPreference(nextPreference);
    void AsyncStorage.setItem(STORAGE_KEY, nextPreference);
  }

  if (!preference) return null;
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  return <AppearanceContext value={{ theme, preference, savePreference }}>{children}</AppearanceContext>;
}

export function useAppearance(): AppearanceState {
  return useRequiredContext(AppearanceContext, 'AppearanceContext');
}
