import { lightThemeColors, type ThemeColors } from './lightThemeColors';
import { palette } from './palette';

export const darkThemeColors: ThemeColors = {
  ...lightThemeColors,
  header: '#0F1D31',
  primary: '#2F6DBF',
  background: palette.ink,
  surface: '#132238',
  mutedSurface: '#1B2D47',
  border: '#243650',
  text: '#F4F6FA',
  secondaryText: '#9AA9BE',
  link: '#8FB8E8',
  warningSurface: '#3D2F17',
  error: '#FF8A80',
  success: '#5FD39A',
};
