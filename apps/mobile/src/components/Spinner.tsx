import type { ReactElement } from 'react';
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';
import { useColors } from '../hooks/useStyles';
import type { ColorName } from '../theme';

type Props = Omit<ActivityIndicatorProps, 'color'> & { color?: ColorName };

/** Without a colour, Android draws an ActivityIndicator in the accent colour of its own theme. */
export function Spinner({ color = 'link', ...indicatorProps }: Props): ReactElement {
  return <ActivityIndicator {...indicatorProps} color={useColors()[color]} />;
}
