import type { ReactElement } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { fontFamilies } from '../../theme';

type Props = { text: string | undefined; color: string; variant?: keyof typeof styles; style?: StyleProp<TextStyle> };

/** Renders nothing for an empty field, so it leaves no gap. A card is a fixed layout, so its text does not scale. */
export function CardText({ text, color, variant = 'detail', style }: Props): ReactElement | null {
  if (!text) return null;
  return (
    <Text allowFontScaling={false} numberOfLines={2} style={[styles[variant], { color }, style]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  name: { fontFamily: fontFamilies.bold, fontSize: 21, lineHeight: 27 },
  detail: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 18 },
  credentials: { fontFamily: fontFamilies.bold, fontSize: 11, lineHeight: 18, letterSpacing: 0.5 },
  label: { fontFamily: fontFamilies.bold, fontSize: 9, lineHeight: 12, letterSpacing: 1, textTransform: 'uppercase' },
});
