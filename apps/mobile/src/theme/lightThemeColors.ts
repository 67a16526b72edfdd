import { palette } from './palette';

export const lightThemeColors = {
  header: palette.navy,
  onHeader: palette.white,
  onHeaderSecondary: palette.paleBlue,
  primary: palette.navy,
  onPrimary: palette.white,
  background: palette.white,
  surface: '#F4F6FA',
  mutedSurface: '#E9EEF5',
  border: '#DCE2EB',
  text: palette.ink,
  secondaryText: '#566377',
  link: '#1D5AA3',
  accent: palette.amber,
  onAccent: palette.ink,
  warningSurface: '#FDF0DC',
  error: '#C22B2B',
  success: '#17794A',
};

export type ThemeColors = typeof lightThemeColors;
