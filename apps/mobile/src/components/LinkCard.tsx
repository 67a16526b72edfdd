import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../hooks/useStyles';
import { defineStyles, radius, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableArea } from './PressableArea';
import { ProjectCover } from './projects/ProjectCover';

/** Without `onPress`, the card says that its target is unavailable, in the words of `title`. */
type Props = { title: string; subtitle?: string; photoKey?: string | null; onPress?(): void; onLongPress?(): void };

/** A compact link to a project or a post. */
export function LinkCard({ title, subtitle, photoKey, onPress, onLongPress }: Props): ReactElement {
  const styles = useStyles(buildStyles);

  if (!onPress) {
    return (
      <View style={styles.card}>
        <AppIcon name="eye-off-outline" size={20} color="secondaryText" />
        <AppText size="small" color="secondaryText" style={styles.text}>
          {title}
        </AppText>
      </View>
    );
  }
  return (
    <PressableArea
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.card}
    >
      {photoKey ? <ProjectCover photoKey={photoKey} width={56} /> : null}
      <View style={styles.text}>
        <AppText size="small" weight="semibold" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText size="caption" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <AppIcon name="chevron-forward" size={18} color="secondaryText" />
    </PressableArea>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
}));
