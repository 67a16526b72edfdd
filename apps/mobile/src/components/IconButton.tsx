import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE, type ColorName } from '../theme';
import type { IconName } from '../types/icons';
import { AppIcon } from './AppIcon';
import { PressableArea } from './PressableArea';

/** The default `color` suits the screen header. */
type Props = { icon: IconName; label: string; onPress(): void; color?: ColorName; isDisabled?: boolean };

export function IconButton({ icon, label, onPress, color = 'onHeader', isDisabled }: Props): ReactElement {
  return (
    <PressableArea aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={styles.button}>
      <AppIcon name={icon} size={24} color={color} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
