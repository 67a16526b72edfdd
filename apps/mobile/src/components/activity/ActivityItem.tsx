import { formatActivityAction, type Activity, type ActivityKind } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { isolateName } from '../../lib/bidi';
import { formatRelativeTime } from '../../lib/formatting';
import { defineStyles, radius, spacing } from '../../theme';
import type { IconName } from '../../types/icons';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';
import { ProjectCover } from '../projects/ProjectCover';
import { ContributorRequestActions } from '../team/ContributorRequestActions';
import { UserAvatar } from '../UserAvatar';

const AVATAR_SIZE = 44;
const THUMBNAIL_WIDTH = 56;

const ICONS_BY_KIND: Record<ActivityKind, IconName> = {
  follow: 'person-add',
  like: 'heart',
  recommendation: 'ribbon',
  chapterInvitation: 'business',
  chapterPost: 'newspaper',
  chapterFile: 'document',
  chapterEvent: 'calendar',
  contributorRequest: 'people',
  contributorConfirmation: 'checkmark',
};

type Props = { activity: Activity; onPress(): void };

export function ActivityItem({ activity, onPress }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const { actor, detail, isRead, photoKey, pendingContributorId } = activity;
  const action = formatActivityAction(activity);
  const time = formatRelativeTime(activity.createdAt);

  return (
    <View style={[styles.item, !isRead && styles.unreadItem]}>
      <PressableArea
        aria-label={`${actor.displayName} ${action}${isRead ? '' : ', new'}`}
        accessibilityHint={detail ? `${detail}, ${time}` : time}
        onPress={onPress}
        style={styles.row}
      >
        <View>
          <UserAvatar user={actor} size={AVATAR_SIZE} />
          <View style={styles.kindBadge}>
            <AppIcon name={ICONS_BY_KIND[activity.kind]} size={11} color="onPrimary" />
          </View>
        </View>
        <View style={styles.text}>
          <AppText size="small">
            <AppText size="small" weight="semibold">
              {isolateName(actor.displayName)}
            </AppText>{' '}
            {action}
          </AppText>
          {detail ? (
            <AppText size="small" color="secondaryText" numberOfLines={pendingContributorId ? undefined : 2}>
              {detail}
            </AppText>
          ) : null}
          <AppText size="caption" weight={isRead ? 'regular' : 'semibold'} color={isRead ? 'secondaryText' : 'link'}>
            {isRead ? time : `New · ${time}`}
          </AppText>
        </View>
        {photoKey ? <ProjectCover photoKey={photoKey} width={THUMBNAIL_WIDTH} /> : null}
      </PressableArea>
      {pendingContributorId ? (
        <View style={styles.actions}>
          {/* The key resets the buttons' state when the list recycles this row. */}
          <ContributorRequestActions key={pendingContributorId} contributorId={pendingContributorId} />
        </View>
      ) : null}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  item: { borderBottomWidth: 1, borderBottomColor: colors.border },
  unreadItem: { backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  kindBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  text: { flex: 1, gap: 2 },
  actions: { paddingLeft: spacing.lg + AVATAR_SIZE + spacing.md, paddingRight: spacing.lg, paddingBottom: spacing.md },
}));
