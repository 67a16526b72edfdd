import { joinDetails, type Conversation } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsPeerActive, useMessageDraft, useMutedUntil, useOutboxEntries } from '../../hooks/useChatState';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatConversationTime, formatEntryPreview, formatLastMessage } from '../../lib/chat/chatFormatting';
import { getConversationIdentity } from '../../lib/chat/conversations';
import { hasFailed } from '../../lib/chat/outboxStatus';
import { useSession } from '../../state/SessionContext';
import { spacing, type ColorName } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { CountBadge } from '../CountBadge';
import { PressableArea } from '../PressableArea';
import { ChatAvatar } from './ChatAvatar';

/** An unsent message takes precedence over the last one, so the list shows what has not arrived. */
function usePreview(conversation: Conversation): { text: string; color: ColorName } {
  const { userId } = useSession();
  const draftText = useMessageDraft(conversation.id).text.trim();
  const entries = useOutboxEntries().filter((entry) => entry.conversationId === conversation.id);
  const failedEntry = entries.find(hasFailed);
  const pendingEntry = entries.at(-1);

  if (failedEntry) return { text: `Not sent: ${formatEntryPreview(failedEntry)}`, color: 'error' };
  if (pendingEntry) return { text: `Sending: ${formatEntryPreview(pendingEntry)}`, color: 'secondaryText' };
  if (conversation.unreadCount > 0) return { text: formatLastMessage(conversation, userId), color: 'text' };
  if (draftText) return { text: `Draft: ${draftText}`, color: 'link' };
  return { text: formatLastMessage(conversation, userId), color: 'secondaryText' };
}

type Props = { conversation: Conversation };

export function ConversationItem({ conversation }: Props): ReactElement {
  const navigation = useStackNavigation();
  const { displayName } = getConversationIdentity(conversation, useSession().userId);
  const preview = usePreview(conversation);
  const isMuted = useMutedUntil(conversation) !== null;
  const isPeerActive = useIsPeerActive(conversation);
  const { unreadCount } = conversation;
  const time = formatConversationTime(conversation.lastMessageAt);
  const labelParts = [
    displayName,
    unreadCount > 0 && `${unreadCount} unread`,
    isMuted && 'muted',
    isPeerActive && 'active now',
  ];

  return (
    <PressableArea
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={joinDetails([preview.text, time])}
      onPress={() => navigation.navigate('Chat', { conversationId: conversation.id })}
      style={styles.row}
    >
      <ChatAvatar conversation={conversation} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText weight="semibold" numberOfLines={1} style={styles.text}>
            {displayName}
          </AppText>
          <AppText size="caption" color="secondaryText">
            {time}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText size="small" color={preview.color} numberOfLines={1} style={styles.text}>
            {preview.text}
          </AppText>
          {isMuted && <AppIcon name="notifications-off-outline" size={16} color="secondaryText" />}
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  lines: { flex: 1, gap: 2, marginLeft: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // Android would align a right-to-left name with the time instead of the avatar.
  text: { flex: 1, textAlign: 'left' },
});
