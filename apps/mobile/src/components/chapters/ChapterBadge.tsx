import { getAvatarColor, getInitials } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme';
import { AppText } from '../AppText';
import { GridPattern } from '../GridPattern';

const BADGE_SIZE = 52;

type Props = { name: string };

/** Decorative: the name is always shown beside it. */
export function ChapterBadge({ name }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: getAvatarColor(name) }]}>
      <GridPattern cellSize={BADGE_SIZE / 4} opacity={0.1} />
      <AppText size="heading" weight="bold" color="onPrimary" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
  },
});
