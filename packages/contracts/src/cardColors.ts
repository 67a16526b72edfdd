import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';
import type { CardTemplate } from './cards';

extend([accessibilityPlugin]);

const WHITE = '#FFFFFF';
const BLACK = '#000000';
const NEAR_BLACK = '#0B1626';
const LIGHTNESS_STEP = 0.02;

const FIXED_BACKGROUNDS = { 1: WHITE, 3: '#292E36', 4: '#FAF7F0' } as const;

export type CardColors = { background: string; text: string; accent: string; accentText: string };

/** Lightens or darkens `color` until its contrast with `background` reaches 4.5 (WCAG AA). */
function adjustForContrast(color: string, background: string): string {
  const isDarkBackground = colord(WHITE).contrast(background) > colord(BLACK).contrast(background);
  let adjustedColor = color;
  while (!colord(adjustedColor).isReadable(background)) {
    adjustedColor = colord(adjustedColor)
      .lighten(isDarkBackground ? LIGHTNESS_STEP : -LIGHTNESS_STEP)
      .toHex();
  }
  return adjustedColor;
}

export function getCardColors(template: CardTemplate, accentHex: string): CardColors {
  const background = template === 2 ? accentHex : FIXED_BACKGROUNDS[template];
  const text = colord(WHITE).isReadable(background) ? WHITE : adjustForContrast(NEAR_BLACK, background);
  const accentText = template === 2 ? text : adjustForContrast(accentHex, background);
  return { background, text, accent: accentHex, accentText };
}
