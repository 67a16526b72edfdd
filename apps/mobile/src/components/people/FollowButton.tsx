import type { Person } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsFollowing, useSaveFollowStatus } from '../../hooks/useFollows';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';

/** `isCompact` suits a list row. */
type Props = { person: Person; isCompact?: boolean; style?: StyleProp<ViewStyle> };

export function FollowButton({ person, isCompact, style }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const saveFollowStatus = useSaveFollowStatus();
  const isFollowing = useIsFollowing(person);
  const actionLabel = isFollowing ? 'Unfollow' : 'Follow';

  function toggleFollow(): void {
    saveFollowStatus({ userId: person.userId, isFollowing: !isFollowing });
  }

  if (!isCompact) {
    return (
      <ActionButton
        label={actionLabel}
        variant={isFollowing ? 'outlined' : 'primary'}
        onPress={toggleFollow}
        style={style}
      />
    );
  }
  return (
    <PressableArea
      aria-label={`${actionLabel} ${person.displayName}`}
      onPress={toggleFollow}
      style={[styles.target, style]}
    >
      <View style={[styles.compactButton, isFollowing && styles.outlined]}>
        <AppText
          size="small"
          weight="semibold"
          color={isFollowing ? 'link' : 'onPrimary'}
          isCentered
          maxFontSizeMultiplier={1.3}
        >
          {isFollowing ? 'Following' : 'Follow'}
        </AppText>
      </View>
    </PressableArea>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  compactButton: {
    minWidth: 92,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radius.md,
    backgroundColor: colors.primary,
  },
  outlined: { borderColor: colors.border, backgroundColor: colors.background },
}));
