import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A Pressable with the button role that dims while it is pressed or disabled. */
export function PressableArea({ style, disabled, ...pressableProps }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
