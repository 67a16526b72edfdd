import { formatCount, type Conversation } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnectionStatus, useIsPeerActive, useMutedUntil, useTypingStatus } from '../../hooks/useChatState';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { findPeer, getConversationIdentity } from '../../lib/chat/conversations';
import { useSession } from '../../state/SessionContext';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';
import { ChatAvatar } from './ChatAvatar';

const TEXT_COLORS = {
  header: { nameColor: 'onHeader', statusColor: 'onHeaderSecondary' },
  sheet: { nameColor: 'text', statusColor: 'secondaryText' },
} as const;

function useChatStatus(conversation: Conversation): string | undefined {
  const typingStatus = useTypingStatus(conversation);
  const isPeerActive = useIsPeerActive(conversation);
  const connectionStatus = useConnectionStatus();

  if (connectionStatus === 'offline') return 'Waiting for signal';
  if (connectionStatus === 'connecting') return 'Connecting…';
  if (typingStatus) return typingStatus;
  if (conversation.kind === 'direct') return isPeerActive ? 'Active now' : undefined;
  return conversation.participants && formatCount(conversation.participants.length, 'member');
}

type Props = { conversation: Conversation; variant: keyof typeof TEXT_COLORS };

/** The avatar, name and status above a chat. It opens Group info or the other user's profile. */
export function ChatTitle({ conversation, variant }: Props): ReactElement {
  const navigation = useStackNavigation();
  const { userId } = useSession();
  const status = useChatStatus(conversation);
  const isMuted = useMutedUntil(conversation) !== null;
  const { nameColor, statusColor } = TEXT_COLORS[variant];

  function openDetails(): void {
    const peer = findPeer(conversation, userId);
    if (peer) navigation.navigate('Profile', { userId: peer.userId });
    else navigation.navigate('GroupInfo', { conversationId: conversation.id });
  }

  const content = (
    <>
      <ChatAvatar conversation={conversation} size={38} />
      <View style={styles.text}>
        <AppText weight="semibold" color={nameColor} numberOfLines={1}>
          {getConversationIdentity(conversation, userId).displayName}
        </AppText>
        {status ? (
          <AppText size="caption" color={statusColor} numberOfLines={1}>
            {status}
          </AppText>
        ) : null}
      </View>
      {isMuted && <AppIcon name="notifications-off-outline" size={16} color={statusColor} />}
    </>
  );
  // A blocked or deleted user has no profile to open.
  if (conversation.isReadOnly) return <View style={styles.title}>{content}</View>;
  return (
    <PressableArea onPress={openDetails} style={styles.title}>
      {content}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: TOUCH_TARGET_SIZE },
  text: { flexShrink: 1 },
});
