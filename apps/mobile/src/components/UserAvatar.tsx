import { getAvatarColor, getInitials, type UserSummary } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme';
import { AppText } from './AppText';
import { MediaImage } from './MediaImage';

type Props = { user: Pick<UserSummary, 'displayName' | 'avatarUrl'>; size?: number };

/** Decorative: the name is always shown beside it. */
export function UserAvatar({ user, size = 48 }: Props): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: getAvatarColor(user.displayName) }]}
    >
      {user.avatarUrl ? (
        <MediaImage path={user.avatarUrl} displayWidth={size} style={StyleSheet.absoluteFill} />
      ) : (
        <AppText
          weight="semibold"
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(user.displayName)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, overflow: 'hidden' },
});
