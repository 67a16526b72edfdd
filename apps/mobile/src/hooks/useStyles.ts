import { useAppearance } from '../state/AppearanceContext';
import type { Theme } from '../theme';

/** `buildStyles` comes from `defineStyles`. */
export function useStyles<Styles>(buildStyles: (theme: Theme) => Styles): Styles {
  return buildStyles(useAppearance().theme);
}

export function useColors(): Theme['colors'] {
  return useAppearance().theme.colors;
}
