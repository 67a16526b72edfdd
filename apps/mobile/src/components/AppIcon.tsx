import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useColors } from '../hooks/useStyles';
import type { ColorName } from '../theme';
import type { IconName } from '../types/icons';

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control around it carries the label. */
export function AppIcon({ name, size = 22, color = 'text' }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
