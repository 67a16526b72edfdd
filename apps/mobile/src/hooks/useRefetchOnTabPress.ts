import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { TabParams } from '../types/navigation';

/** A tab's screen stays mounted, so its queries do not refetch by themselves when the user returns to it. */
export function useRefetchOnTabPress(refetch: () => Promise<unknown>): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams>>();
  const handleTabPress = useEffectEvent(() => void refetch());

  useEffect(() => navigation.addListener('tabPress', () => handleTabPress()), [navigation]);
}
