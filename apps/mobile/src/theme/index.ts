import { StyleSheet } from 'react-native';
import { darkThemeColors } from './darkThemeColors';
import { lightThemeColors, type ThemeColors } from './lightThemeColors';

export { palette } from './palette';
export { radius } from './radius';
export { shadows } from './shadows';
export { spacing, TOUCH_TARGET_SIZE } from './spacing';
export { fontFamilies, textSizes } from './typography';

export type ColorName = keyof ThemeColors;
export type Theme = { scheme: 'light' | 'dark'; colors: ThemeColors };

export const THEMES: Record<Theme['scheme'], Theme> = {
  light: { scheme: 'light', colors: lightThemeColors },
  dark: { scheme: 'dark', colors: darkThemeColors },
};

/** Returns a function for `useStyles` that builds the style sheet once per theme. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describeStyles: (theme: Theme) => Styles,
): (theme: Theme) => Styles {
  const stylesByScheme: Partial<Record<Theme['scheme'], Styles>> = {};
  return (theme) => (stylesByScheme[theme.scheme] ??= StyleSheet.create(describeStyles(theme)));
}
