import type { Conversation } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useChatHeadDrag } from '../../hooks/useChatHeadDrag';
import { CHAT_HEAD_SIZE } from '../../lib/chat/chatHeadLayout';
import { getConversationIdentity } from '../../lib/chat/conversations';
import { useSession } from '../../state/SessionContext';
import { palette, radius, shadows } from '../../theme';
import { AppIcon } from '../AppIcon';
import { CountBadge } from '../CountBadge';
import { ChatAvatar } from './ChatAvatar';

const RING_WIDTH = 2;
const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Open chat' },
  { name: 'switchEdge', label: 'Move to the other side' },
  { name: 'close', label: 'Close chat head' },
];

type Props = { conversation: Conversation; onPress(): void; onClose(): void };

export function ChatHeadBubble({ conversation, onPress, onClose }: Props): ReactElement {
  const { panGesture, bubbleStyle, closeTargetStyle, switchEdge } = useChatHeadDrag(onClose);
  const { unreadCount } = conversation;
  const label = `Chat head: ${getConversationIdentity(conversation, useSession().userId).displayName}`;
  const tapGesture = Gesture.Tap().runOnJS(true).onStart(onPress);

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'activate') onPress();
    if (actionName === 'switchEdge') switchEdge();
    if (actionName === 'close') onClose();
  }

  return (
    <View style={styles.overlay}>
      <Animated.View style={[styles.circle, styles.closeTarget, closeTargetStyle]}>
        <AppIcon name="close" size={28} color="onHeader" />
      </Animated.View>
      <GestureDetector gesture={Gesture.Race(panGesture, tapGesture)}>
        <Animated.View
          accessible
          role="button"
          aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          style={[styles.circle, styles.bubble, bubbleStyle]}
        >
          <ChatAvatar conversation={conversation} size={CHAT_HEAD_SIZE - 2 * RING_WIDTH} />
          <CountBadge count={unreadCount} style={styles.badge} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none', overflow: 'hidden' },
  circle: {
    position: 'absolute',
    width: CHAT_HEAD_SIZE,
    height: CHAT_HEAD_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: RING_WIDTH,
    borderColor: palette.white,
    borderRadius: radius.pill,
  },
  closeTarget: { backgroundColor: palette.scrim, pointerEvents: 'none' },
  bubble: { backgroundColor: palette.white, boxShadow: shadows.floating },
  badge: { position: 'absolute', top: -4, right: -4, pointerEvents: 'none' },
});
