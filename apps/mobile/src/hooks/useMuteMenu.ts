import type { Conversation, MuteDuration } from '@tiebeam/contracts';
import { formatMuteStatus } from '../lib/chat/chatFormatting';
import { useOverlay, type MenuItem } from '../state/OverlayContext';
import { useMutedUntil } from './useChatState';
import { useSetMute } from './useConversations';

const DURATION_OPTIONS: (Pick<MenuItem, 'label' | 'icon'> & { duration: MuteDuration })[] = [
  { duration: 'hour', label: 'For 1 hour', icon: 'time-outline' },
  { duration: 'day', label: 'For 1 day', icon: 'today-outline' },
  { duration: 'week', label: 'For 1 week', icon: 'calendar-outline' },
  { duration: 'indefinite', label: 'Until I unmute it', icon: 'infinite-outline' },
];

/** Returns the Mute or Unmute item, and the "Muted until…" line of a muted conversation. */
export function useMuteMenu(conversation: Conversation): { muteItem: MenuItem; muteStatus?: string } {
  const { showMenu } = useOverlay();
  const mutedUntil = useMutedUntil(conversation);
  const setMute = useSetMute(conversation.id);

  function openDurationMenu(): void {
    showMenu({
      title: 'Mute this chat',
      items: DURATION_OPTIONS.map(({ duration, ...item }) => ({ ...item, onPress: () => setMute.mutate(duration) })),
    });
  }

  if (!mutedUntil) return { muteItem: { label: 'Mute', icon: 'notifications-off-outline', onPress: openDurationMenu } };
  return {
    muteItem: { label: 'Unmute', icon: 'notifications-outline', onPress: () => setMute.mutate(null) },
    muteStatus: formatMuteStatus(mutedUntil),
  };
}
