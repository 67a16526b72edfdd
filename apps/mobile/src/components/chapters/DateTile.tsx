import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, radius } from '../../theme';
import { AppText } from '../AppText';

type Props = { time: string };

/** Decorative: the date is always written beside it. */
export function DateTile({ time }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View aria-hidden style={styles.tile}>
      <AppText size="caption" weight="semibold" color="link" allowFontScaling={false}>
        {dayjs(time).format('MMM').toUpperCase()}
      </AppText>
      <AppText size="title" weight="bold" allowFontScaling={false}>
        {dayjs(time).date()}
      </AppText>
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  tile: {
    width: 52,
    height: 56,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
}));
