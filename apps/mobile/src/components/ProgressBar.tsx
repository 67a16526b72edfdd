import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles, radius } from '../theme';

/** `progress` is a fraction from 0 to 1. */
type Props = { label: string; progress: number };

export function ProgressBar({ label, progress }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.link },
}));
