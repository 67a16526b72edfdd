import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppIcon } from '../components/AppIcon';
import { AppText } from '../components/AppText';
import { CountBadge } from '../components/CountBadge';
import { PressableArea } from '../components/PressableArea';
import { useStyles } from '../hooks/useStyles';
import { defineStyles, radius, spacing } from '../theme';
import type { IconName } from '../types/icons';
import type { TabParams } from '../types/navigation';

const TABS: Record<keyof TabParams, { label: string; icon: IconName; selectedIcon: IconName }> = {
  Feed: { label: 'Feed', icon: 'home-outline', selectedIcon: 'home' },
  Discover: { label: 'Discover', icon: 'compass-outline', selectedIcon: 'compass' },
  Chapters: { label: 'Chapters', icon: 'business-outline', selectedIcon: 'business' },
  Chats: { label: 'Chats', icon: 'chatbubbles-outline', selectedIcon: 'chatbubbles' },
  OwnProfile: { label: 'Profile', icon: 'person-outline', selectedIcon: 'person' },
};

export function PillTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles(buildStyles);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { label, icon, selectedIcon } = TABS[route.name as keyof TabParams];
        const isSelected = index === state.index;
        const unreadCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);

        function selectTab(): void {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(route.name);
        }

        return (
          <PressableArea
            key={route.key}
            role="tab"
            aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppIcon name={isSelected ? selectedIcon : icon} color={isSelected ? 'onPrimary' : 'secondaryText'} />
              <CountBadge count={unreadCount} style={styles.badge} />
            </View>
            <AppText
              size="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={1.15}
              numberOfLines={1}
            >
              {label}
            </AppText>
          </PressableArea>
        );
      })}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.background },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  selectedPill: { backgroundColor: colors.primary },
  badge: { position: 'absolute', top: -spacing.xs, left: 30 },
}));
